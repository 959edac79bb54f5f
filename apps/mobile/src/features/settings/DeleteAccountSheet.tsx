import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { describeFailure } from '../../i18n/failures';
import { useRuntime } from '../../runtime/use-runtime';

const WORD = 'DELETE';

type Props = { email: string; onDeleted: () => void; onClose: () => void };

export function DeleteAccountSheet({ email, onDeleted, onClose }: Props): ReactNode {
  const { account, overlays } = useRuntime();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: account.deleteAccount,
    onSuccess() {
      overlays.showToast({ message: t('settings.delete.done') });
      onDeleted();
    },
    onError(error) {
      void overlays.inform({ title: t('settings.delete.failed'), message: describeFailure(error) });
    },
  });

  const isConfirmed = typed.trim() === WORD;
  const lacksCapitals = !isConfirmed && typed.trim().toUpperCase() === WORD;
  const deleteButton = (
    <Button
      variant="danger"
      label={t('settings.delete.confirm')}
      disabled={!isConfirmed}
      busy={deletion.isPending}
      onPress={deletion.mutate}
      className="flex-1"
    />
  );
  return (
    <Sheet title={t('settings.delete.label')} onClose={onClose} footer={deleteButton}>
      <Notice
        tone="danger"
        title={t('settings.delete.warning')}
        message={t('settings.delete.message', { email })}
      />
      <TextField
        label={t('settings.delete.prompt', { word: WORD })}
        value={typed}
        onChangeText={setTyped}
        error={lacksCapitals ? t('settings.delete.capitals') : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
