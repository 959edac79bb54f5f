import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';
import { MAX_FONT_SCALE } from './Text';

type Props = {
  label: string;
  logo: ReactNode;
  colors: { fill: string; outline: string; ink: string };
  onPress: () => void;
};

/** Another company's button, in its colours and the system's typeface. */
export function BrandButton({ label, logo, colors, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-touch flex-row items-center justify-center gap-2.5 rounded-full border px-md py-xs active:opacity-70"
      style={{ backgroundColor: colors.fill, borderColor: colors.outline }}
    >
      {logo}
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-center text-body"
        style={{ color: colors.ink, fontWeight: '500' }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
