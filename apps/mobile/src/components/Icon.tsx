import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, useTheme } from '../theme/use-theme';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

/** Screen readers skip it: the words beside it, or its button's label, say the same. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'ink', size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} />
    </View>
  );
});
