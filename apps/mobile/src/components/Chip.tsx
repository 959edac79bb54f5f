import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; icon?: LucideIcon; selected?: boolean; onPress: () => void };

/** A filter or a shortcut. It looks smaller than the area that takes the tap. */
export function Chip({ label, icon, selected, onPress }: Props): ReactNode {
  const tone = selected ? 'primary' : 'muted';
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      onPress={() => onPress()}
      className="min-h-touch max-w-full justify-center active:opacity-70"
    >
      <View
        className={cx(
          'min-h-9 min-w-touch flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-xs',
          selected ? 'border-primary bg-primarySoft' : 'border-line bg-card'
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
