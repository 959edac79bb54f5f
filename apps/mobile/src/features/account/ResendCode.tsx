import { SECOND_MS } from '@meanwhile/core';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useSecond } from '../../runtime/clock';
import { useRuntime } from '../../runtime/use-runtime';
import { useSendCode } from './use-send-code';

// An address gets few codes an hour, so impatient taps mustn't use them up.
const PAUSE_SEC = 30;

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }): ReactNode {
  const { overlays } = useRuntime();
  const now = useSecond();
  const [sentAt, setSentAt] = useState(now);
  const sendCode = useSendCode(() => {
    setSentAt(now);
    onSent();
    overlays.showToast({ message: t('account.code.resent') });
  });

  const seconds = PAUSE_SEC - (now - sentAt) / SECOND_MS;
  if (seconds > 0) {
    return (
      <Text variant="detail" tone="muted" tabular className="py-3 text-center">
        {t('account.code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="plain"
        label={t('account.code.resend')}
        busy={sendCode.isPending}
        onPress={() => sendCode.mutate(email)}
      />
      <FailureNotice error={sendCode.error} />
    </>
  );
}
