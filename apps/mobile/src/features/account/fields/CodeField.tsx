import { CODE_DIGITS } from '@meanwhile/contracts';
import { spacing, typeScale } from '@meanwhile/design-tokens';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import type { FieldInput } from './use-field';

const LARGE_DIGITS: TextStyle = {
  fontSize: typeScale.title.fontSize,
  fontVariant: ['tabular-nums'],
  letterSpacing: spacing.sm,
  textAlign: 'center',
};

type Props = FieldInput & { hint?: string; onComplete: (code: string) => void };

export function CodeField({ onChangeText, onComplete, ...field }: Props): ReactNode {
  // Not `maxLength`, which would cut a pasted "123 456" short.
  function keepDigits(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_DIGITS);
    if (digits === field.value) return;
    onChangeText(digits);
    if (digits.length === CODE_DIGITS) onComplete(digits);
  }

  return (
    <TextField
      label={t('account.code.label')}
      {...field}
      onChangeText={keepDigits}
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      style={LARGE_DIGITS}
    />
  );
}
