import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/use-theme';
import { Key, KeyEntry } from '../canvas/Key';
import type { Usage } from './usage-layout';
import { CAPACITY_DASHES } from './UsagePlot';

export function ResourceKey({ usages }: { usages: Usage[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Key>
      <KeyEntry label={t('views.resources.capacity')}>
        <Svg width={20} height={2}>
          <Line x2={20} y1={1} y2={1} stroke={colors.muted} strokeDasharray={CAPACITY_DASHES} />
        </Svg>
      </KeyEntry>
      {usages.some(({ peak, resource }) => peak > resource.capacity) && (
        <KeyEntry label={t('views.resources.overbooked')}>
          <View className="h-2.5 w-2.5 rounded-sm bg-danger" />
        </KeyEntry>
      )}
      <KeyEntry label={t('views.resources.tapHint')} />
    </Key>
  );
}
