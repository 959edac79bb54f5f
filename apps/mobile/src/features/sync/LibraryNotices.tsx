import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/use-runtime';
import { useItems } from '../../storage/use-collection';
import { isStranded, syncStateOf } from '../../sync/sync-state';
import { ConflictNotice } from './ConflictNotice';
import { ExpiredNotice } from './ExpiredNotice';
import { StrandedNotice } from './StrandedNotice';

/** Every question that sync has for the user. */
export function LibraryNotices(): ReactNode {
  const schedules = useItems(useRuntime().local.schedules);
  const inConflict = schedules.filter((saved) => syncStateOf(saved) === 'conflict');
  return (
    <>
      <ExpiredNotice />
      {inConflict.map((saved) => (
        <ConflictNotice key={saved.schedule.id} saved={saved} namesSchedule />
      ))}
      {schedules.filter(isStranded).map((saved) => (
        <StrandedNotice key={saved.schedule.id} saved={saved} />
      ))}
    </>
  );
}
