import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/use-theme';

export type BadgeProps = { label: string; icon: LucideIcon; tone: Tone };

/** A state as a word and an icon, so that its colour never stands alone. */
export const Badge = memo(function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} tone={tone} size={18} />
      <Text variant="strong" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
});
