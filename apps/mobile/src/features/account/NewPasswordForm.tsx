import { CODE_DIGITS, PASSWORD_CHARS, passwordSchema } from '@meanwhile/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { CodeField } from './fields/CodeField';
import { PasswordField } from './fields/PasswordField';
import { useCodeField } from './fields/use-code-field';
import { useField } from './fields/use-field';
import { ResendCode } from './ResendCode';
import { useEnterAccount } from './use-enter-account';

type Props = { email: string; onSaved?: () => void };

/** Sets a password with the code that was just mailed, and signs in with it. */
export function NewPasswordForm({ email, onSaved }: Props): ReactNode {
  const { api, overlays } = useRuntime();
  const enterAccount = useEnterAccount();
  const codeField = useCodeField();
  const passwordField = useField(passwordSchema, t('account.newPassword.invalid', PASSWORD_CHARS));
  const passwordInput = useRef<TextInput>(null);
  const save = useMutation({
    mutationFn: api.setPassword,
    async onSuccess(reply) {
      await enterAccount(reply);
      overlays.showToast({ message: t('account.newPassword.saved') });
      onSaved?.();
    },
  });

  function submit(): void {
    const code = codeField.read();
    const password = passwordField.read();
    if (code && password && !save.isPending) save.mutate({ email, code, password });
  }

  return (
    <>
      <CodeField
        {...codeField.input}
        hint={t('account.code.sent', { email, digits: CODE_DIGITS })}
        onComplete={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...passwordField.input}
        ref={passwordInput}
        label={t('account.newPassword.label')}
        hint={t('account.newPassword.hint', PASSWORD_CHARS)}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <FailureNotice error={save.error} />
      <View className="gap-xs">
        <Button label={t('account.newPassword.save')} busy={save.isPending} onPress={submit} />
        <ResendCode email={email} onSent={codeField.clear} />
      </View>
    </>
  );
}
