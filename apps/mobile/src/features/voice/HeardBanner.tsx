import { type Run, undoLastAction } from '@meanwhile/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { quoted } from '../../i18n/names';
import { statusOf } from '../../runtime/runs';
import { useRuntime } from '../../runtime/use-runtime';

const SHOWN_MS = 6000;

/** While the microphone is on: what to say, or briefly what was heard and what it did. */
export function HeardBanner({ run }: { run: Run }): ReactNode {
  const { runs, handsFree } = useRuntime();
  const { voice } = handsFree;
  const { runId, heard } = useStore(voice);

  useEffect(() => {
    if (!heard) return undefined;
    const timer = setTimeout(() => voice.setState({ heard: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [heard, voice]);

  function undo(): void {
    voice.setState({ heard: undefined });
    runs.change(run.id, undoLastAction);
  }

  if (runId !== run.id) return null;
  const isPaused = statusOf(run).state === 'paused';
  const isLastAction = heard?.action !== undefined && heard.action.at === run.actions.at(-1)?.at;
  return (
    <View className="w-full max-w-page self-center px-md pt-sm">
      <View className="min-h-glove flex-row items-center gap-3 rounded-field bg-primarySoft pl-3 pr-xs">
        <Icon icon={heard?.effect ? CircleCheck : AudioLines} tone="primary" />
        {heard ? (
          <View className="flex-1 py-xs">
            <Text variant="strong" numberOfLines={1}>
              {quoted(heard.words)}
            </Text>
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {heard.effect ?? t('handsFree.voice.nothingDone')}
            </Text>
          </View>
        ) : (
          <Text variant="detail" className="flex-1 py-xs">
            {t(isPaused ? 'handsFree.voice.listeningPaused' : 'handsFree.voice.listening')}
          </Text>
        )}
        {isLastAction && <Button variant="plain" label={t('common.undo')} onPress={undo} />}
      </View>
    </View>
  );
}
