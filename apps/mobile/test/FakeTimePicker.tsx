import { TextInput } from 'react-native';
import type { TimePickerProps } from '../src/services/time-picker';

/** Pick a time with `fireEvent.changeText(screen.getByLabelText(label), '2027-03-01T19:00Z')`. */
export function FakeTimePicker({ label, at, onChange }: TimePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={new Date(at).toISOString()}
      onChangeText={(text) => onChange(Date.parse(text))}
    />
  );
}
