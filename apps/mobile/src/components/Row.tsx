import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '../theme/use-theme';
import { Icon } from './Icon';
import { Text } from './Text';

export type RowProps = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** What stands at the row's start in place of an icon. */
  leading?: ReactNode;
  tone?: Tone;
  /** What stands at the row's end: a value, a chevron or a control. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({
  title,
  detail,
  icon,
  leading,
  tone,
  trailing,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <View className="min-h-glove flex-row items-center gap-md px-md py-sm">
      {leading}
      {icon && <Icon icon={icon} tone={tone ?? 'muted'} />}
      <View className="flex-1">
        <Text tone={tone}>{title}</Text>
        {detail !== undefined && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:bg-well">
      {content}
    </Pressable>
  );
}
