import { copySchedule, LIMITS, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

/** Saves a copy of a valid schedule as the user's own, and offers to open it. */
export function useDuplicateSchedule(): (schedule: Schedule) => void {
  const { library, overlays } = useRuntime();
  return (schedule) => {
    const marked = t('library.copyTitle', { title: schedule.title });
    const title = marked.length <= LIMITS.titleChars ? marked : schedule.title;
    const copy = { ...copySchedule(schedule, randomUUID), title };
    void library.save(copy);
    overlays.showToast({
      message: t('library.duplicated'),
      action: { label: t('library.open'), onPress: () => router.push(`/schedule/${copy.id}`) },
    });
  };
}
