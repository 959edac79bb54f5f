import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

const frame = cva('rounded-field border bg-well px-md py-3', {
  variants: {
    invalid: { true: 'border-danger', false: 'border-line focus:border-primary' },
    multiline: { true: 'min-h-24', false: 'min-h-touch' },
  },
});

type Props = InputProps & { label: string; hint?: string; error?: string };

export function TextField({ label, hint, error, className, ...input }: Props): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input
        aria-label={label}
        // iOS brings a multi-line field above the keyboard only if it doesn't scroll itself.
        scrollEnabled={false}
        className={frame({ invalid: error !== undefined, multiline: input.multiline ?? false })}
        {...input}
      />
    </Field>
  );
}
