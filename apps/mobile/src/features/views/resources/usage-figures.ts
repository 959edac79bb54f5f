import { formatLength, type Resource } from '@meanwhile/core';
import { t } from '../../../i18n';
import { formatList } from '../../../i18n/list';
import { nameOf } from '../../../i18n/names';
import { formatSpan } from '../slot-words';
import type { Usage, UsageBar } from './usage-layout';

function formatAmount(amount: number, { capacity }: Resource): string {
  return t('views.resources.amount', { amount, capacity });
}

export function usageFigures(usage: Usage): { peak: string; busy: string; wait: string } {
  const { resource, peak, busyShare, waitSec } = usage;
  const percent = Math.round(100 * busyShare);
  return {
    peak: formatAmount(peak, resource),
    busy:
      percent === 0 && busyShare > 0
        ? t('views.resources.underOnePercent')
        : t('views.resources.percent', { percent }),
    wait: waitSec > 0 ? formatLength(waitSec) : t('views.resources.noWait'),
  };
}

/** "Peak 1 of 2, busy 80%, steps wait 20 min" */
export function describeUsage(usage: Usage): string {
  if (usage.peak === 0) return t('views.resources.unused');
  const key = usage.waitSec > 0 ? 'views.resources.figuresWithWait' : 'views.resources.figures';
  return t(key, usageFigures(usage));
}

/** "Oven, 2 of 2 in use, 10 min to 30 min: Roast and Bread" */
export function describeBar(
  bar: UsageBar,
  resource: Resource,
  originAt: number | undefined
): string {
  return t('views.resources.bar', {
    resource: nameOf(resource),
    amount: formatAmount(bar.segment.amount, resource),
    span: formatSpan(bar.segment, originAt),
    steps: formatList(bar.holders.map((holder) => nameOf(holder.step))),
  });
}
