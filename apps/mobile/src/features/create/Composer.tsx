import { PROMPT_CHARS } from '@meanwhile/contracts';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { countChars } from './prompt';
import { StartTime } from './StartTime';

type Props = {
  prompt: string;
  startAt?: number;
  canSend: boolean;
  isWorking: boolean;
  onChangePrompt: (prompt: string) => void;
  onChangeStart: (startAt: number | undefined) => void;
  onSend: () => void;
  onStop: () => void;
};

export function Composer({
  prompt,
  startAt,
  canSend,
  isWorking,
  onChangePrompt,
  onChangeStart,
  onSend,
  onStop,
}: Props): ReactNode {
  return (
    <View className="max-h-[75%] w-full max-w-page self-center px-md pb-3 pt-sm">
      <View className="shrink rounded-sheet border border-primary bg-panel">
        {/* No maxLength, which would cut a long paste short without a word. */}
        <Input
          multiline
          aria-label={t('create.prompt')}
          placeholder={t('create.placeholder')}
          value={prompt}
          onChangeText={onChangePrompt}
          readOnly={isWorking}
          className="max-h-40 min-h-16 shrink rounded-t-sheet px-md pt-md"
        />
        {startAt !== undefined && !isWorking && <StartTime at={startAt} onChange={onChangeStart} />}
        <View className="flex-row items-center gap-sm p-sm pl-3">
          {startAt === undefined && !isWorking && (
            <Chip
              icon={Clock}
              label={t('create.startTime.label')}
              onPress={() => onChangeStart(nextFullHour())}
            />
          )}
          <Counter count={countChars(prompt)} />
          {isWorking ? (
            <IconButton icon={Square} label={t('create.stop')} onPress={onStop} />
          ) : (
            <IconButton
              variant="primary"
              icon={ArrowUp}
              label={t('create.send')}
              disabled={!canSend}
              onPress={onSend}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function Counter({ count }: { count: number }): ReactNode {
  const { min, max } = PROMPT_CHARS;
  const isShort = count > 0 && count < min;
  return (
    <View className="flex-1 items-end">
      <Text variant="caption" tone={count > max ? 'danger' : 'muted'} tabular>
        {t('create.counter', { count, max })}
      </Text>
      {isShort && (
        <Text variant="caption" tone="muted">
          {t('create.tooShort', { min })}
        </Text>
      )}
      {count > max && (
        <Text role="alert" variant="caption" tone="danger">
          {t('create.tooLong')}
        </Text>
      )}
    </View>
  );
}

function nextFullHour(): number {
  return roundToNearestHours(Date.now(), { roundingMethod: 'ceil' }).getTime();
}
