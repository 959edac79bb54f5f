import type { ImportResult } from '@meanwhile/contracts';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { describeSize } from '../preview/lengths';
import { Picture } from './Picture';

type Props = { result: ImportResult; onOpen: (result: ImportResult) => void };

export const ResultRow = memo(function ResultRow({ result, onOpen }: Props): ReactNode {
  const { title, image, source, outline, totalSec } = result;

  return (
    <Pressable role="button" onPress={() => onOpen(result)} className="grow p-xs active:opacity-70">
      <Card className="grow flex-row items-center gap-3 p-3">
        <Picture path={image} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {describeSize(outline.steps.length, totalSec)}
          </Text>
          <Text variant="caption" tone="muted">
            {source}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
});
