import { useState } from 'react';
import type { z } from 'zod';

export type FieldInput = { value: string; error?: string; onChangeText: (text: string) => void };

export type FormField = {
  input: FieldInput;
  /** The value as the server takes it. If there is none, the field shows its error. */
  read: () => string | undefined;
  clear: () => void;
};

/** A text field that is checked by the server's own rule, once it is submitted. */
export function useField(rule: z.ZodType<string>, invalid: string, initial = ''): FormField {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string>();

  function onChangeText(text: string): void {
    setValue(text);
    setError(undefined);
  }

  function read(): string | undefined {
    const { success, data } = rule.safeParse(value);
    if (!success) setError(invalid);
    return data;
  }

  return { input: { value, error, onChangeText }, read, clear: () => onChangeText('') };
}
