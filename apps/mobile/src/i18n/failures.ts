import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { t } from '.';
import { ApiError } from '../api/api-error';
import { formatMoment } from './time';

/** Why a call to the server failed, and what to do about it. */
export function describeFailure(error: unknown): string {
  const unexpected = t('failure.unexpected');
  if (!(error instanceof ApiError)) return unexpected;
  if (error.code === 'offline') return t('common.needsConnection');
  const now = Date.now();
  const time = formatMoment(nextMinute(error.reply?.retryAt ?? now), now);
  return t(`failure.${error.code}`, { time, defaultValue: unexpected });
}

function nextMinute(at: number): number {
  return roundToNearestMinutes(at, { roundingMethod: 'ceil' }).getTime();
}
