import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { t } from '../../../i18n';

type Props = {
  /** For screen readers. The caller shows the visible label. */
  label: string;
  value: number;
  least?: number;
  most: number;
  onChange: (value: number) => void;
};

/** A whole number, tapped up and down or typed. */
export function Stepper({ label, value, least = 1, most, onChange }: Props): ReactNode {
  // The box may be empty on the way to another number.
  const [typed, setTyped] = useState<string>();

  function type(text: string): void {
    if (!/^\d*$/.test(text)) return;
    setTyped(text);
    if (text !== '') onChange(Number(text));
  }

  function stepTo(next: number): void {
    setTyped(undefined);
    onChange(next);
  }

  return (
    <View className="flex-row items-center rounded-full border border-line bg-well">
      <IconButton
        variant="plain"
        icon={Minus}
        label={t('editor.fewer', { label })}
        disabled={value <= least}
        onPress={() => stepTo(value - 1)}
      />
      <Input
        aria-label={label}
        value={typed ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyped(undefined)}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={String(most).length}
        selectTextOnFocus
        className="min-h-touch w-touch p-0 text-center"
      />
      <IconButton
        variant="plain"
        icon={Plus}
        label={t('editor.more', { label })}
        disabled={value >= most}
        onPress={() => stepTo(value + 1)}
      />
    </View>
  );
}
