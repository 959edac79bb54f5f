import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

type Props = { at: number; onChange: (at: number | undefined) => void };

export function StartTime({ at, onChange }: Props): ReactNode {
  const { TimePicker } = useRuntime().services;
  return (
    <View className="flex-row items-center gap-xs border-y border-line p-sm pl-md">
      <View className="flex-1">
        <Text variant="label">{t('create.startTime.label')}</Text>
        <Text variant="caption" tone="muted">
          {t('create.startTime.hint')}
        </Text>
      </View>
      <TimePicker label={t('create.startTime.label')} mode="time" at={at} onChange={onChange} />
      <IconButton
        variant="plain"
        tone="muted"
        icon={X}
        label={t('create.startTime.remove')}
        onPress={() => onChange(undefined)}
      />
    </View>
  );
}
