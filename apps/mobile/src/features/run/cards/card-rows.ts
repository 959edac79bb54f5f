import {
  type MissedWait,
  type Run,
  runCards,
  runMissedWaits,
  type StepStatus,
} from '@meanwhile/core';
import { statusOf } from '../../../runtime/runs';

type Section = 'ready' | 'running' | 'upNext';

export type CardRow =
  | { kind: 'top' | 'active' | 'upNext'; key: string; stepStatus: StepStatus }
  | { kind: 'lull'; key: 'lull'; untilAt: number }
  | { kind: 'missed'; key: 'missed'; waits: MissedWait[] }
  | { kind: 'heading'; key: Section };

/** The top card, or a countdown while there is none, and then the other cards by section. */
export function cardRows(run: Run): CardRow[] {
  const status = statusOf(run);
  const { top, ...sections } = runCards(status);

  function section(name: Section): CardRow[] {
    const kind = name === 'upNext' ? name : 'active';
    const cards = sections[name]
      .filter((stepStatus) => stepStatus !== top)
      .map((stepStatus): CardRow => ({ kind, key: stepStatus.stepId, stepStatus }));
    return cards.length === 0 ? [] : [{ kind: 'heading', key: name }, ...cards];
  }

  const first: CardRow = top
    ? { kind: 'top', key: 'top', stepStatus: top }
    : { kind: 'lull', key: 'lull', untilAt: sections.upNext[0]?.startAt ?? status.endAt };
  const waits = runMissedWaits(run.schedule, status);
  const missed: CardRow[] = waits.length > 0 ? [{ kind: 'missed', key: 'missed', waits }] : [];
  return [first, ...missed, ...section('ready'), ...section('running'), ...section('upNext')];
}
