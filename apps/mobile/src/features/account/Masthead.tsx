import { palettes } from '@meanwhile/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

// The mark is the app's icon, which is dark in both themes.
const { panel, primary, done, attention, muted } = palettes.dark;

export function Masthead(): ReactNode {
  return (
    <View className="items-center pb-sm">
      <Svg aria-hidden width={64} height={64} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={240} fill={panel} />
        <Rect x={192} y={288} width={540} height={120} rx={60} fill={primary} />
        <Rect x={452} y={452} width={280} height={120} rx={60} fill={done} />
        <Rect x={322} y={616} width={410} height={120} rx={60} fill={attention} />
        <Rect x={784} y={228} width={48} height={568} rx={24} fill={muted} />
      </Svg>
      <Text role="heading" variant="title" className="pt-3">
        {t('account.appName')}
      </Text>
      <Text tone="muted" className="text-center">
        {t('account.tagline')}
      </Text>
    </View>
  );
}
