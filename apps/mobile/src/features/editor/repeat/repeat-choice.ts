import { type ParsedSchedule, repeatSideBySide, repeatSteps, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { t } from '../../../i18n';

export type RepeatChoice = {
  way: 'rounds' | 'sideBySide';
  stepIds: string[];
  times: number;
  dropLastRest: boolean;
};

export function repeatAsChosen(draft: Schedule, choice: RepeatChoice): ParsedSchedule {
  // Repeating checks the whole schedule, and a draft may not have its title yet.
  const schedule = { ...draft, title: t('common.untitled') };
  if (choice.way === 'rounds') return repeatSteps(schedule, choice, randomUUID);

  const trackName = nameForCopies(schedule, choice.stepIds);
  return repeatSideBySide(schedule, { ...choice, trackName }, randomUUID);
}

/** A whole track keeps the name that it was given. Other steps get a word such as "Sample". */
function nameForCopies({ tracks, steps, category }: Schedule, stepIds: string[]): string {
  const whole = tracks.find((track) =>
    steps.every((step) => stepIds.includes(step.id) === (step.trackId === track.id))
  );
  const isNamed = whole && whole.name !== t('editor.track.first');
  return isNamed ? whole.name : t(`timing.repeat.trackName.${category}`);
}
