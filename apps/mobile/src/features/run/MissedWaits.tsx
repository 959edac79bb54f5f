import type { MissedWait, Schedule } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { describeMissedWait, firstFew } from '../../i18n/wording';

type Props = { schedule: Schedule; waits: MissedWait[] };

export function MissedWaits({ schedule, waits }: Props): ReactNode {
  return (
    <Notice
      tone="attention"
      title={t('timing.missed.title', { count: waits.length })}
      message={firstFew(waits, (wait) => describeMissedWait(wait, schedule))}
    />
  );
}
