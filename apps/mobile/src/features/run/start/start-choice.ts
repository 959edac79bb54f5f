import {
  type Anchor,
  anchorTarget,
  MINUTE_SEC,
  SECOND_MS,
  type StartOffer,
  type TargetTime,
} from '@meanwhile/core';
import { t } from '../../../i18n';
import { formatClock, formatMoment } from '../../../i18n/time';

const QUARTER_HOUR_MS = 15 * MINUTE_SEC * SECOND_MS;

type Wish = { kind: TargetTime['kind']; anchor?: Anchor; totalSec: number; now: number };

/** The schedule's usual time, else the next quarter of an hour that can be met. */
export function suggestTarget({ kind, anchor, totalSec, now }: Wish): TargetTime {
  if (anchor?.kind === kind) return anchorTarget(anchor, totalSec, now);
  const earliestAt = kind === 'finish' ? now + totalSec * SECOND_MS : now;
  return { kind, at: (Math.floor(earliestAt / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS };
}

export function startLabel({ at, endAt, meetsTarget }: StartOffer, now: number): string {
  if (!meetsTarget) return t('run.start.late', { time: formatClock(endAt) });
  return at > now ? t('run.start.later', { time: formatMoment(at, now) }) : t('run.start.now');
}
