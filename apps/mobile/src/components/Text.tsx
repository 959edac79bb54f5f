import { cva, type VariantProps } from 'class-variance-authority';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

const text = cva('', {
  variants: {
    variant: {
      countdown: 'font-semibold text-countdown',
      title: 'font-bold text-title',
      heading: 'font-semibold text-heading',
      strong: 'font-semibold text-body',
      body: 'font-regular text-body',
      label: 'font-medium text-detail',
      detail: 'font-regular text-detail',
      caption: 'font-medium text-caption',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      primary: 'text-primary',
      attention: 'text-attention',
      done: 'text-done',
      danger: 'text-danger',
      onAccent: 'text-onAccent',
    },
  },
  defaultVariants: { variant: 'body', tone: 'ink' },
});

/** How far the system's text size may enlarge ours. */
export const MAX_FONT_SCALE = 2;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = TextProps &
  VariantProps<typeof text> & {
    /** Figures of equal width, so that times line up and don't jitter. */
    tabular?: boolean;
  };

export const Text = memo(function Text({
  variant,
  tone,
  tabular,
  className,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={text({ variant, tone, className })}
      style={tabular ? [TABULAR, style] : style}
      {...props}
    />
  );
});
