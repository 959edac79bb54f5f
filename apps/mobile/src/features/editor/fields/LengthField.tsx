import { cva } from 'class-variance-authority';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { isFigure, type LengthParts, toParts, toSeconds, UNITS } from './length-parts';

const MOST_FIGURES = 5;

const box = cva('min-h-touch rounded-field border bg-well pl-md pr-12', {
  variants: { invalid: { true: 'border-danger', false: 'border-line focus:border-primary' } },
});

type Props = {
  label: string;
  hint?: string;
  error?: string;
  lengthSec?: number;
  onChange: (lengthSec: number) => void;
};

/** Hours, minutes and seconds. */
export function LengthField({ label, hint, error, lengthSec = 0, onChange }: Props): ReactNode {
  // 90 minutes stay as they were typed, instead of turning into 1 h 30 under the user's thumb.
  const [typed, setTyped] = useState<LengthParts>();
  const parts = typed && toSeconds(typed) === lengthSec ? typed : toParts(lengthSec);

  function type(unit: keyof LengthParts, text: string): void {
    if (!isFigure(text)) return;
    const next = { ...parts, [unit]: text };
    setTyped(next);
    onChange(toSeconds(next));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row gap-sm">
        {UNITS.map((unit) => (
          <View key={unit} className="flex-1 justify-center">
            <Text aria-hidden variant="detail" tone="muted" className="absolute right-3">
              {t(`editor.length.${unit}.short`)}
            </Text>
            <Input
              aria-label={t(`editor.length.${unit}.spoken`, { label })}
              placeholder="0"
              value={parts[unit]}
              onChangeText={(text) => type(unit, text.trim())}
              inputMode="decimal"
              enterKeyHint="done"
              maxLength={MOST_FIGURES}
              selectTextOnFocus
              className={box({ invalid: error !== undefined })}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
