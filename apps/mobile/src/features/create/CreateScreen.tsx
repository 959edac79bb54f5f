import { type ReactNode, useState } from 'react';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { Composer } from './Composer';
import { Examples } from './Examples';
import { Progress } from './Progress';
import { isOwnWriting, isSendable } from './prompt';
import { Status } from './Status';
import { useGeneration } from './use-generation';
import { useTryDraft } from './use-try-draft';

export function CreateScreen(): ReactNode {
  const { overlays } = useRuntime();
  const [prompt, setPrompt] = useState('');
  const [startAt, setStartAt] = useState<number>();
  const { tryDraft, isKept } = useTryDraft();
  const generation = useGeneration(tryDraft);
  useDiscardGuard(isOwnWriting(prompt) && !isKept, t('create.discard'));

  const send = (): void => generation.send(prompt, startAt);

  async function takeExample(example: string): Promise<void> {
    const question = {
      title: t('create.replace.title'),
      confirmLabel: t('create.replace.confirm'),
    };
    if (!isOwnWriting(prompt) || (await overlays.confirm(question))) setPrompt(example);
  }

  return (
    <Screen>
      <Header title={t('create.title')} />
      {/* The key scrolls back to the top, where any change of state is told. */}
      <Page key={generation.state}>
        {generation.state === 'working' ? (
          <Progress />
        ) : (
          <>
            <Status
              state={generation.state}
              refusal={generation.refusal}
              canRetry={isSendable(prompt)}
              onRetry={send}
            />
            <Examples onChoose={(example) => void takeExample(example)} />
          </>
        )}
      </Page>
      <Composer
        prompt={prompt}
        startAt={startAt}
        isWorking={generation.state === 'working'}
        onChangePrompt={setPrompt}
        onChangeStart={setStartAt}
        onSend={send}
        onStop={generation.stop}
      />
    </Screen>
  );
}
