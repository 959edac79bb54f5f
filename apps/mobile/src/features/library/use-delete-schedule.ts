import type { Schedule } from '@meanwhile/core';
import { t } from '../../i18n';
import { titleOf } from '../../i18n/names';
import { useRuntime } from '../../runtime/use-runtime';

/** Asks, then deletes the schedule, or leaves it if it is another's. Resolves to whether it went. */
export function useDeleteSchedule(): (schedule: Schedule) => Promise<boolean> {
  const { overlays, library, local } = useRuntime();
  return async (schedule) => {
    const role = local.schedules.get(schedule.id)?.role ?? 'owner';
    const act = role === 'owner' ? 'delete' : 'leave';
    const confirmed = await overlays.confirm({
      title: t(`library.${act}.title`, { title: titleOf(schedule) }),
      message: t(`library.${act}.message`),
      confirmLabel: t(`library.${act}.label`),
      destructive: true,
    });
    if (confirmed) void library.remove(schedule.id);
    return confirmed;
  };
}
