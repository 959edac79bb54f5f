import type { Schedule } from '@meanwhile/core';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

/** Asks, then deletes the schedule, or leaves it if it is another's. Resolves to whether it went. */
export function useDeleteSchedule(): (schedule: Schedule) => Promise<boolean> {
  const { overlays, library, local } = useRuntime();
  return async ({ id, title }) => {
    const role = local.schedules.get(id)?.role ?? 'owner';
    const act = role === 'owner' ? 'delete' : 'leave';
    const confirmed = await overlays.confirm({
      title: t(`library.${act}.title`, { title: title.trim() || t('common.untitled') }),
      message: t(`library.${act}.message`),
      confirmLabel: t(`library.${act}.label`),
      destructive: true,
    });
    if (confirmed) void library.remove(id);
    return confirmed;
  };
}
