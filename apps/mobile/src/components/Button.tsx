import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { type Tone, useTheme } from '../theme/use-theme';
import { Icon } from './Icon';
import { Text } from './Text';

const button = cva(
  'flex-row items-center justify-center gap-sm rounded-full py-xs active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        attention: 'bg-attention',
        secondary: 'border border-line bg-well',
        danger: 'bg-dangerSoft',
        plain: '',
      },
      size: { usual: 'min-h-touch px-md', large: 'min-h-glove px-md' },
      disabled: { true: 'opacity-40', false: '' },
    },
  }
);

const TONES = {
  primary: 'onAccent',
  attention: 'onAccent',
  secondary: 'ink',
  danger: 'danger',
  plain: 'primary',
} satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof TONES;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'usual' | 'large';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** For screen readers, where the label alone is unclear: "Start Potatoes". */
  spokenLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'usual',
  icon,
  disabled = false,
  busy = false,
  spokenLabel,
  className,
}: Props): ReactNode {
  const { colors } = useTheme();
  const tone = TONES[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={button({ variant, size, disabled, className })}
    >
      {busy ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon icon={icon} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
