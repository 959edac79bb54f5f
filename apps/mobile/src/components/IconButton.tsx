import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from '../theme/use-theme';
import { Glass } from './Glass';
import { Icon } from './Icon';

const button = cva('items-center justify-center rounded-full', {
  variants: {
    filled: { true: 'bg-primary active:opacity-70', false: 'active:bg-line' },
    size: { usual: 'h-touch w-touch', large: 'h-glove w-glove' },
    disabled: { true: 'opacity-40', false: '' },
  },
});

type Props = {
  icon: LucideIcon;
  /** What screen readers say. */
  label: string;
  onPress: () => void;
  /** Glass suits headers; plain suits rows and cards; primary is a screen's main action. */
  variant?: 'glass' | 'plain' | 'primary';
  size?: 'usual' | 'large';
  tone?: Tone;
  disabled?: boolean;
};

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  size = 'usual',
  tone,
  disabled = false,
}: Props): ReactNode {
  const filled = variant === 'primary';
  const face = (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={button({ filled, size, disabled })}
    >
      <Icon icon={icon} tone={filled ? 'onAccent' : tone} size={size === 'large' ? 24 : 20} />
    </Pressable>
  );
  return variant === 'glass' ? <Glass>{face}</Glass> : face;
});
