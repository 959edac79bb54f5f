import {
  anchorTarget,
  formatLength,
  type Schedule,
  SECOND_MS,
  type StartReason,
} from '@meanwhile/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from '../../../i18n';
import { formatList } from '../../../i18n/list';
import { nameById, quoted } from '../../../i18n/names';
import { formatClock } from '../../../i18n/time';

/** "Ready by 19:00" and "Finish together", a line each, or else "Any time". */
export function describeTiming({ anchor, timing }: Schedule): string {
  const lines: string[] = [];
  if (anchor) {
    const time = formatClock(anchorTarget(anchor, 0, Date.now()).at);
    lines.push(t('timing.anchor.withTime', { kind: t(`timing.anchor.${anchor.kind}`), time }));
  }
  if (timing === 'together') lines.push(t('timing.together'));
  return lines.join('\n') || t('timing.anchor.none');
}

/** A usual time holds for any date, so a later day is counted, not named: "3:35 on day 2". */
export function describeUsualTime(startAt: number, offsetSec: number): string {
  const at = startAt + offsetSec * SECOND_MS;
  const day = differenceInCalendarDays(at, startAt) + 1;
  return day === 1 ? formatClock(at) : t('timing.onDay', { day, time: formatClock(at) });
}

export function describeReason(reason: StartReason, { steps, resources }: Schedule): string {
  switch (reason.kind) {
    case 'scheduleStart':
    case 'finishTogether':
      return t(`timing.why.${reason.kind}`);
    case 'longestWait':
      return t('timing.why.longestWait', { name: nameById(steps, reason.forStepId) });
    case 'dependency':
      return t(reason.lagSec > 0 ? 'timing.why.laggedDependency' : 'timing.why.dependency', {
        name: nameById(steps, reason.fromStepId),
        length: formatLength(reason.lagSec),
      });
    case 'resource':
      return t(reason.otherSetting ? 'timing.why.otherSetting' : 'timing.why.resource', {
        resource: nameById(resources, reason.resourceId),
        names: formatList(reason.holderIds.map((id) => quoted(nameById(steps, id)))),
      });
  }
}
