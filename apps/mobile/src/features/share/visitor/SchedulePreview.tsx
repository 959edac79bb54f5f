import { formatLength, planSchedule, type Schedule } from '@meanwhile/core';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Group } from '../../../components/Group';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { joinFacts } from '../../../i18n/wording';
import { TimelinePreview } from '../../views/TimelinePreview';
import { FirstSteps } from './FirstSteps';

type Props = { schedule: Schedule; notice: ReactNode };

export function SchedulePreview({ schedule, notice }: Props): ReactNode {
  const plan = useMemo(() => planSchedule(schedule), [schedule]);
  const facts = [
    t(`common.category.${schedule.category}`),
    formatLength(plan.totalSec),
    t('common.steps', { count: schedule.steps.length }),
  ];
  return (
    <>
      <View className="gap-xs px-xs">
        <Text role="heading" variant="title">
          {schedule.title}
        </Text>
        <Text tone="muted">{joinFacts(facts)}</Text>
      </View>
      {notice}
      <TimelinePreview schedule={schedule} />
      {plan.steps.length > 0 && <FirstSteps schedule={schedule} plan={plan} />}
      {schedule.notes ? (
        <Group title={t('share.landing.notes')}>
          <Text selectable className="p-md">
            {schedule.notes}
          </Text>
        </Group>
      ) : null}
    </>
  );
}
