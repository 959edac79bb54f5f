import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** One point of a list. Its further lines start under its first word. */
export function Bullet({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row gap-sm">
      <Text aria-hidden variant="detail" tone="primary">
        •
      </Text>
      <Text variant="detail" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
