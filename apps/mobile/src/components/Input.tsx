import { typeScale } from '@meanwhile/design-tokens';
import { cx } from 'class-variance-authority';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/use-theme';
import { MAX_FONT_SCALE } from './Text';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Typed text in the app's font and colours, with no frame of its own. */
export function Input({ className, ...props }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // Not "text-body": its line height pushes a single line off centre on iOS.
      style={{ fontSize: typeScale.body.fontSize }}
      className={cx('min-w-0 font-regular text-ink', className)}
      {...props}
    />
  );
}
