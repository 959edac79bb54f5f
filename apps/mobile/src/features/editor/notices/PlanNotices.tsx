import type { Problem, Review, Schedule } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { locateProblem } from '../../../i18n/problems';
import { describeMissedWait, firstFew } from '../../../i18n/wording';
import type { OpenSheet } from '../state/open-sheet';
import { useEditor } from '../state/use-editor';

/** What blocks saving, and the waits that the plan can't meet. */
export function PlanNotices({ review }: { review: Review }): ReactNode {
  const { schedule, plan } = review;
  // The title's own field is just above, and shows its error itself.
  const problems = review.problems.filter((problem) => problem.field !== 'title');
  const missed = plan?.missedWaits ?? [];

  return (
    <>
      {problems[0] && (
        <Notice
          tone="danger"
          title={t('editor.problems.title')}
          message={firstFew(problems, locateProblem)}
        >
          <ShowMe sheet={sheetToFix(problems[0], schedule)} />
        </Notice>
      )}
      {missed[0] && (
        <Notice
          tone="attention"
          title={t('timing.missed.title', { count: missed.length })}
          message={firstFew(missed, (wait) => describeMissedWait(wait, schedule))}
        >
          <ShowMe sheet={{ kind: 'step', stepId: missed[0].stepId }} />
        </Notice>
      )}
    </>
  );
}

function ShowMe({ sheet }: { sheet?: OpenSheet }): ReactNode {
  const editor = useEditor();
  if (!sheet) return null;
  return (
    <Button
      variant="secondary"
      label={t('editor.problems.show')}
      onPress={() => editor.openSheet(sheet)}
    />
  );
}

function sheetToFix(
  { items: [item] }: Problem,
  { steps, tracks }: Schedule
): OpenSheet | undefined {
  if (!item) return undefined;
  if (steps.some(({ id }) => id === item.id)) return { kind: 'step', stepId: item.id };
  if (tracks.some(({ id }) => id === item.id)) return { kind: 'track', trackId: item.id };
  return { kind: 'resources' };
}
