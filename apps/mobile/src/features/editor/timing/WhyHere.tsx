import { explainStart, type Review } from '@meanwhile/core';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { describeMissedWait, firstFew } from '../../../i18n/wording';
import { useStartLabels } from './use-start-labels';
import { describeReason } from './wording';

type Props = { review: Review; stepId: string };

/** When a step starts, what decides that, and any wait of its own that the plan misses. */
export const WhyHere = memo(function WhyHere({ review, stepId }: Props): ReactNode {
  const { schedule, plan } = review;
  const startOf = useStartLabels(review);
  const time = startOf(stepId);
  if (!plan || time === undefined) return null;

  const reason = describeReason(explainStart(schedule, plan, stepId), schedule);
  const missed = plan.missedWaits.filter((wait) => wait.stepId === stepId);
  return (
    <>
      <Notice
        icon={Clock}
        title={t('timing.why.title')}
        message={t('timing.why.placed', { time, reason })}
      />
      {missed.length > 0 && (
        <Notice
          tone="attention"
          message={firstFew(missed, (wait) => describeMissedWait(wait, schedule))}
        />
      )}
    </>
  );
});
