import { passwordSignInRequestSchema } from '@meanwhile/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { EmailField } from '../fields/EmailField';
import { PasswordField } from '../fields/PasswordField';
import { type FormField, useField } from '../fields/use-field';
import { useEnterAccount } from '../use-enter-account';
import { useSendCode } from '../use-send-code';
import type { OnStep } from './sign-in-step';
import { StepHeading } from './StepHeading';

const passwordRule = passwordSignInRequestSchema.shape.password;

type Props = { emailField: FormField; onStep: OnStep };

export function PasswordStep({ emailField, onStep }: Props): ReactNode {
  const { api } = useRuntime();
  const enterAccount = useEnterAccount();
  const passwordField = useField(passwordRule, t('account.password.missing'));
  const passwordInput = useRef<TextInput>(null);
  const signIn = useMutation({ mutationFn: api.signInWithPassword, onSuccess: enterAccount });
  const sendCode = useSendCode((email) => onStep({ kind: 'newPassword', email }));

  function submit(): void {
    const email = emailField.read();
    const password = passwordField.read();
    if (!email || !password || signIn.isPending) return;
    sendCode.reset();
    signIn.mutate({ email, password });
  }

  function resetPassword(): void {
    const email = emailField.read();
    if (!email) return;
    signIn.reset();
    sendCode.mutate(email);
  }

  const hasEmail = emailField.input.value !== '';
  return (
    <>
      <StepHeading title={t('account.password.title')} />
      <EmailField
        {...emailField.input}
        // Password managers pair a password with the "username" before it.
        autoComplete="username"
        autoFocus={!hasEmail}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...passwordField.input}
        ref={passwordInput}
        label={t('account.password.label')}
        autoComplete="current-password"
        autoFocus={hasEmail}
        onSubmitEditing={submit}
      />
      <FailureNotice error={signIn.error ?? sendCode.error} />
      <View className="gap-xs">
        <Button label={t('account.signIn')} busy={signIn.isPending} onPress={submit} />
        <Button
          variant="plain"
          label={t('account.password.reset')}
          busy={sendCode.isPending}
          onPress={resetPassword}
        />
      </View>
    </>
  );
}
