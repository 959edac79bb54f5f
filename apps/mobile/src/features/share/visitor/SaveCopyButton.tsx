import { copySchedule, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';

/** Saves a linked schedule as the visitor's own, and opens that. */
export function SaveCopyButton({ schedule }: { schedule: Schedule }): ReactNode {
  const { library, overlays } = useRuntime();
  const [isSaved, setIsSaved] = useState(false);

  function saveCopy(): void {
    const copy = copySchedule(schedule, randomUUID);
    void library.save(copy);
    setIsSaved(true);
    overlays.showToast({ message: t('library.duplicated') });
    router.replace(`/schedule/${copy.id}`);
  }

  return (
    <Button
      variant="secondary"
      size="large"
      label={t('share.landing.saveCopy')}
      disabled={isSaved}
      onPress={saveCopy}
      className="flex-1"
    />
  );
}
