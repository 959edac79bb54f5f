import type { Schedule } from '@meanwhile/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { saveCopy } from './save-copy';

/** Makes what is on screen the user's own schedule, and carries on in that. */
export function SaveCopyButton({ schedule }: { schedule: Schedule }): ReactNode {
  const runtime = useRuntime();
  const [isCopying, setIsCopying] = useState(false);

  async function copy(): Promise<void> {
    setIsCopying(true);
    const copyId = await saveCopy(runtime, schedule);
    setIsCopying(false);
    router.replace(`/schedule/${copyId}`);
    runtime.overlays.showToast({ message: t('sync.copy.saved') });
  }

  return (
    <Button
      variant="secondary"
      size="large"
      className="flex-1"
      label={t('sync.copy.save')}
      busy={isCopying}
      onPress={() => void copy()}
    />
  );
}
