import { touchTargets } from '@meanwhile/design-tokens';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import type { ProviderButtonProps } from '../../services/identities';
import { useTheme } from '../../theme/use-theme';

export function AppleButton({ onPress }: ProviderButtonProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={ButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={touchTargets.touch / 2}
      style={{ width: '100%', height: touchTargets.touch }}
      onPress={onPress}
    />
  );
}
