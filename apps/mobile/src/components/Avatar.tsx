import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A person's initial. */
export function Avatar({ name }: { name: string }): ReactNode {
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-primarySoft">
      <Text variant="strong" tone="primary" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
