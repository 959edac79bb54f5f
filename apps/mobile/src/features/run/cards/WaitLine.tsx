import { waitReason } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoment } from '../../../i18n/time';
import { joinFacts } from '../../../i18n/wording';
import { useMinute } from '../../../runtime/clock';
import { statusOf } from '../../../runtime/runs';
import { MANUAL_MARK } from '../../views/slot-mark';
import { describeWait } from '../wording';
import type { StepProps } from './card-props';

/** When a step under Up next should start, why it hasn't yet, and whether it will need a tap. */
export function WaitLine({ run, stepStatus }: StepProps): ReactNode {
  const now = useMinute();
  const reason = waitReason(statusOf(run), stepStatus);
  const namesItsTime = reason.kind === 'lag' || reason.kind === 'resource';
  const time = !namesItsTime && formatMoment(stepStatus.startAt, now);
  return (
    <View className="flex-row items-center gap-sm">
      <Text variant="detail" tone="muted" numberOfLines={2} className="flex-1">
        {joinFacts([time, describeWait(reason, now)])}
      </Text>
      {stepStatus.step.manualStart && (
        <View accessible role="img" aria-label={t('views.step.manual')}>
          <Icon {...MANUAL_MARK} size={16} />
        </View>
      )}
    </View>
  );
}
