import type { Step } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/use-theme';
import { Key, KeyEntry } from '../canvas/Key';
import { MANUAL_MARK } from '../slot-mark';
import { RANGE_STROKE } from './Connectors';

/** Explains only the marks that these steps have. */
export function TimelineKey({ steps }: { steps: Step[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Key>
      {steps.some((step) => step.manualStart) && (
        <KeyEntry label={t('views.step.manual')}>
          <Icon {...MANUAL_MARK} size={14} />
        </KeyEntry>
      )}
      {steps.some((step) => step.variable) && (
        <KeyEntry label={t('views.step.variable')}>
          <Svg width={14} height={4}>
            <Line x1={2} x2={14} y1={2} y2={2} stroke={colors.muted} {...RANGE_STROKE} />
          </Svg>
        </KeyEntry>
      )}
      {steps.some((step) => step.durationSec === 0) && (
        <KeyEntry label={t('common.milestone')}>
          <View className="mx-0.5 h-2 w-2 rotate-45 bg-muted" />
        </KeyEntry>
      )}
    </Key>
  );
}
