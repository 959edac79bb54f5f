import { type Plan, planSchedule, reviewDraft } from '@meanwhile/core';
import { useEffect, useState } from 'react';
import { useContent, useEditor } from '../state/use-editor';
import { optimizeInSlices } from './optimize-in-slices';

/** `after` is set if a better order was found, and is now in the draft. */
export type Outcome = { before: Plan; after?: Plan };

/** Searches until it has an outcome or is unmounted, and afresh if the schedule changes meanwhile. */
export function useOptimize(): { share: number; outcome?: Outcome } {
  const editor = useEditor();
  const { schedule } = useContent();
  const [share, setShare] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    if (outcome) return undefined;
    const before = reviewDraft(schedule).plan;
    if (!before) return editor.closeSheet();

    const search = new AbortController();
    void optimizeInSlices(schedule, { signal: search.signal, onProgress: setShare }).then(
      (best) => {
        if (search.signal.aborted) return;
        setOutcome({ before, after: best === schedule ? undefined : planSchedule(best) });
        editor.edit(() => best);
      }
    );
    return () => search.abort();
  }, [editor, schedule, outcome]);

  return { share, outcome };
}
