import { combineSchedules, LIMITS, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useBackButton } from '../../components/use-back-button';
import { t } from '../../i18n';
import { formatList } from '../../i18n/list';
import { locateProblem } from '../../i18n/problems';
import { useRuntime } from '../../runtime/use-runtime';
import { useOpenDraft } from '../editor/use-open-draft';
import type { Entry } from './entries';

export type Combine = {
  /** Set while the user is choosing. */
  chosen: Schedule[] | undefined;
  begin: () => void;
  toggle: (scheduleId: string) => void;
  cancel: () => void;
  finish: () => void;
};

/** Choosing among valid schedules, and opening them as one draft. */
export function useCombine(entries: Entry[]): Combine {
  const { overlays } = useRuntime();
  const openDraft = useOpenDraft();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const chosen = chosenIds?.flatMap(
    (id) => entries.find((entry) => entry.schedule.id === id)?.schedule ?? []
  );
  const cancel = (): void => setChosenIds(undefined);
  useBackButton(cancel, chosen !== undefined);

  function toggle(id: string): void {
    setChosenIds((ids = []) =>
      ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]
    );
  }

  function finish(): void {
    if (!chosen) return;
    const combined = combineSchedules(chosen, { title: titleFor(chosen) }, randomUUID);
    if (combined.ok) {
      cancel();
      openDraft({ schedule: combined.schedule });
    } else {
      const message = combined.problems.map(locateProblem).join('\n');
      void overlays.inform({ title: t('library.combine.failed'), message });
    }
  }

  return { chosen, begin: () => setChosenIds([]), toggle, cancel, finish };
}

function titleFor(schedules: Schedule[]): string {
  const listed = formatList(schedules.map(({ title }) => title));
  if (listed.length <= LIMITS.titleChars) return listed;
  return t('library.combine.shortTitle', { count: schedules.length });
}
