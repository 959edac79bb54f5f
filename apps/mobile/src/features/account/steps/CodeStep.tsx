import { CODE_DIGITS } from '@meanwhile/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { errorCodeOf } from '../../../api/api-error';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { CodeField } from '../fields/CodeField';
import { useCodeField } from '../fields/use-code-field';
import { ResendCode } from '../ResendCode';
import { useEnterAccount } from '../use-enter-account';
import type { PendingIdentity } from './sign-in-step';
import { StepHeading } from './StepHeading';

type Props = { email: string; identity?: PendingIdentity };

export function CodeStep({ email, identity }: Props): ReactNode {
  const { api } = useRuntime();
  const enterAccount = useEnterAccount();
  const codeField = useCodeField();
  const verify = useMutation({
    mutationFn: (code: string) =>
      identity
        ? api.signInWithIdentity(identity.provider, { ...identity.request, code })
        : api.verifyCode({ email, code }),
    onSuccess: enterAccount,
    onError(error) {
      if (errorCodeOf(error) === 'wrongCode') codeField.clear();
    },
  });

  function submit(code: string | undefined): void {
    if (code && !verify.isPending) verify.mutate(code);
  }

  function awaitNewCode(): void {
    verify.reset();
    codeField.clear();
  }

  const message = identity
    ? t('account.code.toConfirm', { email, provider: t(`account.provider.${identity.provider}`) })
    : t('account.code.sent', { email, digits: CODE_DIGITS });
  return (
    <>
      <StepHeading title={t('account.code.title')} message={message} />
      <CodeField {...codeField.input} onComplete={submit} />
      <FailureNotice error={verify.error} />
      <View className="gap-xs">
        <Button
          label={t('account.signIn')}
          busy={verify.isPending}
          onPress={() => submit(codeField.read())}
        />
        <ResendCode email={email} onSent={awaitNewCode} />
      </View>
    </>
  );
}
