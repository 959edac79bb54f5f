import { type ReactNode, useTransition } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import type { SavedSchedule } from '../../storage/records';
import { saveCopy } from './save-copy';

/** For edits to a schedule that was deleted, unshared or made view only. */
export function StrandedNotice({ saved }: { saved: SavedSchedule }): ReactNode {
  const runtime = useRuntime();
  const { library, local, overlays } = runtime;
  const [isCopying, startCopying] = useTransition();
  const { id, title } = saved.schedule;
  const cause = saved.gone ? 'gone' : 'viewOnly';

  async function keep(): Promise<void> {
    await saveCopy(runtime, local.drafts.get(id)?.schedule ?? saved.schedule);
    overlays.showToast({ message: t('library.duplicated') });
  }

  async function discard(): Promise<void> {
    const confirmed = await overlays.confirm({
      title: t('sync.stranded.discardQuestion', { title }),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (confirmed) await library.forget(id);
  }

  return (
    <Notice tone="attention" message={t(`sync.stranded.${cause}`, { title })}>
      <Button
        variant="secondary"
        label={t('sync.copy.save')}
        busy={isCopying}
        onPress={() => startCopying(keep)}
      />
      <Button variant="plain" label={t('common.discard')} onPress={() => void discard()} />
    </Notice>
  );
}
