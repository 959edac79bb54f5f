import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useBackButton } from '../../components/use-back-button';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { Masthead } from './Masthead';
import { PrivacyLink } from './PrivacyLink';
import { CurrentStep } from './steps/CurrentStep';
import type { SignInStep } from './steps/sign-in-step';

type Props = {
  /** None on a fresh install, where no screen lies behind this one. */
  onLeave?: () => void;
};

export function SignIn({ onLeave }: Props): ReactNode {
  const { welcome } = useRuntime();
  const [step, setStep] = useState<SignInStep>({ kind: 'choose' });
  const isChoosing = step.kind === 'choose';
  const startAgain = (): void => setStep({ kind: 'choose' });
  useBackButton(startAgain, !isChoosing);
  const onBack = isChoosing ? onLeave : startAgain;

  function continueAsGuest(): void {
    void welcome.change({ seen: true });
    onLeave?.();
  }

  return (
    <Screen>
      <View className="flex-1">
        {onBack && (
          <View className="absolute left-md top-sm z-10">
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
          </View>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-dialog grow justify-center gap-md self-center p-md"
        >
          {/* Later steps are typed, and leave their room to the keyboard. */}
          {isChoosing ? <Masthead /> : <View className="h-xl" />}
          <Card className="gap-md p-lg pb-md">
            <CurrentStep step={step} onStep={setStep} />
          </Card>
          {isChoosing && (
            <View className="items-center">
              <Button variant="plain" label={t('account.asGuest')} onPress={continueAsGuest} />
              <PrivacyLink />
            </View>
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}
