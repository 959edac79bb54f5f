import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import type { SavedSchedule } from '../../storage/records';
import { listConflicts } from './wording';

type Props = { saved: SavedSchedule; namesSchedule?: boolean };

export function ConflictNotice({ saved, namesSchedule = false }: Props): ReactNode {
  const { library } = useRuntime();
  const { id, title } = saved.schedule;
  const names = listConflicts(saved.queued?.conflicts ?? []);
  const items = namesSchedule ? t('sync.conflict.within', { items: names, title }) : names;

  return (
    <Notice
      tone="attention"
      title={t('sync.state.conflict')}
      message={t('sync.conflict.message', { items })}
    >
      <Button
        variant="secondary"
        label={t('sync.conflict.reload')}
        onPress={() => void library.settleConflicts(id, 'theirs')}
      />
      <Button
        variant="secondary"
        label={t('sync.conflict.keepMine')}
        onPress={() => void library.settleConflicts(id, 'mine')}
      />
    </Notice>
  );
}
