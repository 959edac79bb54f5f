import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { NewPasswordForm } from '../account/NewPasswordForm';
import { useSendCode } from '../account/use-send-code';

type Props = { email: string; onClose: () => void };

export function PasswordSheet({ email, onClose }: Props): ReactNode {
  const [hasCode, setHasCode] = useState(false);
  const sendCode = useSendCode(() => setHasCode(true));
  return (
    <Sheet title={t('account.newPassword.title')} onClose={onClose}>
      {hasCode ? (
        <NewPasswordForm email={email} onSaved={onClose} />
      ) : (
        <>
          <Text tone="muted">{t('settings.password.message', { email })}</Text>
          <FailureNotice error={sendCode.error} />
          <Button
            label={t('account.code.send')}
            busy={sendCode.isPending}
            onPress={() => sendCode.mutate(email)}
          />
        </>
      )}
    </Sheet>
  );
}
