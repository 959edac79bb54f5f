import type { ParsedSchedule, Schedule } from '@meanwhile/core';
import { useState } from 'react';
import { t } from '../../../i18n';
import { locateProblem } from '../../../i18n/problems';
import { firstFew } from '../../../i18n/wording';
import { useContent, useEditor } from '../state/use-editor';

export const FEWEST_TIMES = 2;

type Repeat = {
  times: number;
  setTimes: (times: number) => void;
  /** Why the last try was refused. */
  error?: string;
  apply: () => void;
};

export function useRepeat(repeat: (schedule: Schedule, times: number) => ParsedSchedule): Repeat {
  const editor = useEditor();
  const { schedule } = useContent();
  const [{ times, error }, setForm] = useState<Pick<Repeat, 'times' | 'error'>>({
    times: FEWEST_TIMES,
  });

  function apply(): void {
    // Repeating checks the whole schedule, and a draft may not have its title yet.
    const repeated = repeat({ ...schedule, title: t('common.untitled') }, times);
    if (!repeated.ok) return setForm({ times, error: firstFew(repeated.problems, locateProblem) });

    const { tracks, steps } = repeated.schedule;
    editor.closeSheet();
    editor.edit((current) => ({ ...current, tracks, steps }));
    editor.offerUndo(t('timing.repeat.done', { count: times }));
  }

  return { times, setTimes: (next) => setForm({ times: next }), error, apply };
}
