import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** Stands where content would, when there is none, or it failed, or the phone is offline. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-sm self-center p-lg">
      <View className="mb-sm rounded-full bg-primarySoft p-5">
        <Icon icon={icon} tone="primary" size={32} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-sm pt-md">{children}</View>
    </View>
  );
}
