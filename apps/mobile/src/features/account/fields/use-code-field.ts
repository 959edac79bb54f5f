import { CODE_DIGITS, codeSchema } from '@meanwhile/contracts';
import { t } from '../../../i18n';
import { type FormField, useField } from './use-field';

export function useCodeField(): FormField {
  return useField(codeSchema, t('account.code.invalid', { digits: CODE_DIGITS }));
}
