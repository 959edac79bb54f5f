import { emailSchema } from '@meanwhile/contracts';
import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { useField } from '../fields/use-field';
import { NewPasswordForm } from '../NewPasswordForm';
import { ChooseStep } from './ChooseStep';
import { CodeStep } from './CodeStep';
import { PasswordStep } from './PasswordStep';
import type { OnStep, SignInStep } from './sign-in-step';
import { StepHeading } from './StepHeading';

/** What the sign-in card holds. The typed address carries over from step to step. */
export function CurrentStep({ step, onStep }: { step: SignInStep; onStep: OnStep }): ReactNode {
  const { expired } = useRuntime().account.getState();
  const emailField = useField(emailSchema, t('account.email.invalid'), expired?.email);

  switch (step.kind) {
    case 'choose':
      return <ChooseStep emailField={emailField} onStep={onStep} />;
    case 'password':
      return <PasswordStep emailField={emailField} onStep={onStep} />;
    case 'code':
      return <CodeStep email={step.email} identity={step.identity} />;
    case 'newPassword':
      return (
        <>
          <StepHeading title={t('account.newPassword.title')} />
          <NewPasswordForm email={step.email} />
        </>
      );
  }
}
