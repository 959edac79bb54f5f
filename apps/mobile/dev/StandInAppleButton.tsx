import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { BrandButton } from '../src/components/BrandButton';
import { t } from '../src/i18n';
import type { ProviderButtonProps } from '../src/services/identities';
import { useTheme } from '../src/theme/use-theme';

const COLORS = {
  light: { fill: '#000000', outline: '#000000', ink: '#ffffff' },
  dark: { fill: '#ffffff', outline: '#ffffff', ink: '#000000' },
};

/** Looks like the button that only iOS can draw. */
export function StandInAppleButton({ onPress }: ProviderButtonProps): ReactNode {
  const colors = COLORS[useTheme().scheme];
  const label = t('account.continueWith', { provider: t('account.provider.apple') });
  const logo = (
    <Svg width={20} height={20} viewBox="0 0 24 25" fill={colors.ink}>
      <Path d="M12 5.6C11.8 3 14 .3 16.8 0c.3 2.8-2 5.8-4.8 5.6z" />
      <Path d="M12.2 7c1.3 0 2.7-1.2 4.7-1.2 1.6 0 3.2.7 4.3 2.4-3.5 2.1-3.3 7.4.7 9.4-1.1 2.8-3.2 6.4-5.5 6.4-1.5 0-2.2-1-4.1-1s-2.7 1-4.1 1C5.3 24 2.2 18 2.2 13c0-4.6 2.9-7.1 5.8-7.1 1.8 0 3.2 1.1 4.2 1.1z" />
    </Svg>
  );
  return <BrandButton label={label} logo={logo} colors={colors} onPress={onPress} />;
}
