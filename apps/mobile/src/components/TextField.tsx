import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

const frame = cva('rounded-field border bg-well pl-md py-3', {
  variants: {
    invalid: { true: 'border-danger', false: 'border-line focus:border-primary' },
    tall: { true: 'min-h-24', false: 'min-h-touch' },
    hasButton: { true: 'pr-touch', false: 'pr-md' },
  },
});

export type TextFieldProps = InputProps & {
  label: string;
  inline?: boolean;
  hint?: string;
  error?: string;
  /** Shows room for a few lines while it is still empty. */
  tall?: boolean;
  /** An icon button inside the frame, at its end. */
  button?: ReactNode;
};

export function TextField({
  label,
  inline,
  hint,
  error,
  tall = false,
  button,
  className,
  ...input
}: TextFieldProps): ReactNode {
  const hasButton = button !== undefined;
  return (
    <Field label={label} inline={inline} hint={hint} error={error} className={className}>
      <View className="justify-center">
        <Input
          aria-label={label}
          // iOS brings a multi-line field above the keyboard only if it doesn't scroll itself.
          scrollEnabled={false}
          className={frame({
            invalid: error !== undefined,
            tall,
            hasButton,
          })}
          {...input}
        />
        {hasButton && <View className="absolute right-0">{button}</View>}
      </View>
    </Field>
  );
}
