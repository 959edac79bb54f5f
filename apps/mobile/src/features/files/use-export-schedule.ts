import { type Schedule, toScheduleFile } from '@meanwhile/core';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

/** Sends a valid schedule through the share sheet, as a file. */
export function useExportSchedule(): (schedule: Schedule) => Promise<void> {
  const { services, overlays } = useRuntime();
  return (schedule) =>
    services.files.shareJsonFile(toScheduleFile(schedule)).catch(() =>
      overlays.inform({
        title: t('library.file.exportFailed'),
        message: t('library.file.freeSpace'),
      })
    );
}
