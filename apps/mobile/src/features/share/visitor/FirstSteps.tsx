import { byId, lookUp, type Plan, type Schedule, trackOf } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { describeLengthOrRange, joinFacts } from '../../../i18n/wording';
import { useStartLabels } from '../../editor/timing/use-start-labels';

const MOST_SHOWN = 6;

export function FirstSteps({ schedule, plan }: { schedule: Schedule; plan: Plan }): ReactNode {
  const startOf = useStartLabels({ schedule, plan });
  const stepsById = byId(schedule.steps);
  const first = [...plan.steps]
    .sort((a, b) => a.startSec - b.startSec)
    .slice(0, MOST_SHOWN)
    .map(({ stepId }) => lookUp(stepsById, stepId));
  const count = plan.steps.length - first.length;

  return (
    <Group
      title={t('share.landing.steps')}
      footnote={count > 0 ? t('common.andMore', { count }) : undefined}
    >
      {first.map((step) => (
        <Row
          key={step.id}
          leading={<TrackDot color={trackOf(schedule, step).color} />}
          title={step.name}
          detail={joinFacts([startOf(step.id), trackOf(schedule, step).name])}
          trailing={
            <Text variant="label" tabular>
              {describeLengthOrRange(step)}
            </Text>
          }
        />
      ))}
    </Group>
  );
}
