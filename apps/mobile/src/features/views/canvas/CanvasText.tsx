import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../../../components/Text';
import { clamp } from './camera';
import { LINE_HEIGHT } from './text-fit';

/** Past this, labels would crowd out the drawing. The lists grow with the text all the way. */
const MAX_TEXT_SCALE = 1.4;

/** How much the system's text size enlarges a drawing's labels, and so the room they need. */
export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_TEXT_SCALE);
}

export function CanvasText({ style, ...props }: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[{ lineHeight: LINE_HEIGHT }, style]}
      {...props}
    />
  );
}
