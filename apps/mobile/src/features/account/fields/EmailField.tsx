import type { ReactNode } from 'react';
import type { InputProps } from '../../../components/Input';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import type { FieldInput } from './use-field';

export function EmailField(input: FieldInput & InputProps): ReactNode {
  return (
    <TextField
      label={t('account.email.label')}
      placeholder={t('account.email.placeholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...input}
    />
  );
}
