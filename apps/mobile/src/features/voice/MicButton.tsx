import { cx } from 'class-variance-authority';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { Glass } from '../../components/Glass';
import { Icon } from '../../components/Icon';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

export function MicButton({ runId }: { runId: string }): ReactNode {
  const { preferences, handsFree } = useRuntime();
  const { voice } = handsFree;
  const isOffered = useStore(preferences, ({ voiceEnabled }) => voiceEnabled);
  const isOn = useStore(voice, (state) => state.runId === runId);

  if (!isOffered) return null;
  return (
    <Glass>
      <Pressable
        role="switch"
        aria-label={t('handsFree.voice.toggle')}
        aria-checked={isOn}
        onPress={() => (isOn ? voice.turnOff() : void voice.turnOn(runId))}
        className={cx(
          'h-glove w-glove items-center justify-center rounded-full active:opacity-70',
          isOn ? 'bg-primary' : 'bg-transparent'
        )}
      >
        <Icon icon={isOn ? Mic : MicOff} tone={isOn ? 'onAccent' : 'ink'} size={24} />
      </Pressable>
    </Glass>
  );
}
