import { type ReactNode, useState } from 'react';
import { useIsOnline } from '../../api/online';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { useTryDraft } from '../editor/use-try-draft';
import { Composer } from './Composer';
import { Examples } from './Examples';
import { Progress } from './Progress';
import { isOwnWriting, isSendable } from './prompt';
import { Status } from './Status';
import { useGeneration } from './use-generation';

const REPLACE_QUESTION = {
  title: t('create.replace.title'),
  confirmLabel: t('create.replace.confirm'),
};

export function CreateScreen(): ReactNode {
  const { overlays } = useRuntime();
  const isOnline = useIsOnline();
  const [prompt, setPrompt] = useState('');
  const [startAt, setStartAt] = useState<number>();
  const tryDraft = useTryDraft(isOwnWriting(prompt) ? t('create.discard') : undefined);
  const { state, refusal, ...generation } = useGeneration(tryDraft);

  const canSend = isOnline && isSendable(prompt);
  const send = (): void => generation.send(prompt, startAt);

  async function takeExample(example: string): Promise<void> {
    if (isOwnWriting(prompt) && !(await overlays.confirm(REPLACE_QUESTION))) return;
    setPrompt(example);
    generation.reset();
  }

  return (
    <Screen>
      <Header title={t('create.title')} />
      {/* A new key scrolls back to the top, where a change of state is told. */}
      <Page key={state}>
        {state === 'working' ? (
          <Progress />
        ) : (
          <>
            <Status state={state} refusal={refusal} canRetry={canSend} onRetry={send} />
            <Examples onChoose={(example) => void takeExample(example)} />
          </>
        )}
      </Page>
      <Composer
        prompt={prompt}
        startAt={startAt}
        canSend={canSend}
        isWorking={state === 'working'}
        onChangePrompt={setPrompt}
        onChangeStart={setStartAt}
        onSend={send}
        onStop={generation.reset}
      />
    </Screen>
  );
}
