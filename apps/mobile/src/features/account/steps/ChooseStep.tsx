import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { t } from '../../../i18n';
import { EmailField } from '../fields/EmailField';
import type { FormField } from '../fields/use-field';
import { useSendCode } from '../use-send-code';
import { ProviderButtons } from './ProviderButtons';
import type { OnStep } from './sign-in-step';
import { StepHeading } from './StepHeading';

type Props = { emailField: FormField; onStep: OnStep };

export function ChooseStep({ emailField, onStep }: Props): ReactNode {
  const sendCode = useSendCode((email) => onStep({ kind: 'code', email }));

  function submit(): void {
    const email = emailField.read();
    if (email && !sendCode.isPending) sendCode.mutate(email);
  }

  return (
    <>
      <StepHeading title={t('account.signIn')} message={t('account.invitation')} />
      <ProviderButtons onStep={onStep} />
      <EmailField {...emailField.input} returnKeyType="send" onSubmitEditing={submit} />
      <FailureNotice error={sendCode.error} />
      <View className="gap-xs">
        <Button label={t('account.code.send')} busy={sendCode.isPending} onPress={submit} />
        <Button
          variant="plain"
          label={t('account.password.use')}
          disabled={sendCode.isPending}
          onPress={() => onStep({ kind: 'password' })}
        />
      </View>
    </>
  );
}
