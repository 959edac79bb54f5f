import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

export function StepHeading({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <View className="gap-xs">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="detail" tone="muted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}
