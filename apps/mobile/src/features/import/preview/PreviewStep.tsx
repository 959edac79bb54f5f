import type { ReadStep } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { describeLengthOrRange } from '../../../i18n/wording';

type Props = { step: ReadStep; number: number };

export const PreviewStep = memo(function PreviewStep({ step, number }: Props): ReactNode {
  const { name, notes, length } = step;
  return (
    <View accessible className="flex-row items-baseline gap-3 border-t border-line px-xs py-3">
      <Text variant="label" tone="primary" tabular className="min-w-5">
        {number}
      </Text>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-3">
          <Text className="flex-1">{name}</Text>
          <View className="items-end">
            <Text variant="label" tone={length.guessed ? 'attention' : 'ink'} tabular>
              {describeLengthOrRange(length)}
            </Text>
            {length.guessed && (
              <Text variant="caption" tone="attention">
                {t('import.preview.guess')}
              </Text>
            )}
          </View>
        </View>
        {notes !== undefined && (
          <Text variant="detail" tone="muted">
            {notes}
          </Text>
        )}
      </View>
    </View>
  );
});
