import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { onChangeText: (text: string) => void };

/** One line of text that wraps, so that a long name can be read whole. Return finishes it. */
export function NameField({ onChangeText, ...field }: Props): ReactNode {
  return (
    <TextField
      multiline
      blurOnSubmit
      enterKeyHint="done"
      onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, ' '))}
      {...field}
    />
  );
}
