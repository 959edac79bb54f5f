import { copySchedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { type FileReading, readPickedFile } from './read-picked-file';

/** Lets the user pick a schedule file, adds it to the Library and opens it. */
export function useOpenFile(): () => Promise<void> {
  const { services, overlays, library } = useRuntime();

  async function pickAndRead(): Promise<FileReading | undefined> {
    try {
      const file = await services.files.pickFile();
      return file && (await readPickedFile(file));
    } catch {
      return { refusal: t('library.file.unreadable') };
    }
  }

  return async () => {
    const reading = await pickAndRead();
    if (!reading) return;
    if ('refusal' in reading) {
      await overlays.inform({ title: t('library.file.openFailed'), message: reading.refusal });
      return;
    }
    // Under new ids, so that an old export never overwrites the schedule that it came from.
    const schedule = copySchedule(reading.schedule, randomUUID);
    await library.save(schedule);
    router.push(`/schedule/${schedule.id}`);
  };
}
