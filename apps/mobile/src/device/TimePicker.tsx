import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { formatClock, formatDay, uses24HourClock } from '../i18n/time';
import { useMinute } from '../runtime/clock';
import type { TimePickerProps } from '../services/time-picker';
import { useTheme } from '../theme/use-theme';

export function IosTimePicker({ label, mode, at, onChange }: TimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <View className="min-h-touch flex-row items-center">
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={new Date(at)}
        onValueChange={(_event, date) => onChange(date.getTime())}
        accentColor={colors.primary}
        themeVariant={scheme}
      />
    </View>
  );
}

/** Android picks a date and a time in separate dialogs. */
export function AndroidTimePicker({ label, mode, at, onChange }: TimePickerProps): ReactNode {
  const now = useMinute();
  const parts = [
    { mode: 'date', icon: Calendar, text: formatDay(at, now) },
    { mode: 'time', icon: Clock, text: formatClock(at) },
  ] as const;

  function open(part: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode: part,
      value: new Date(at),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-sm">
      {parts
        .filter((part) => mode === 'datetime' || part.mode === 'time')
        .map((part) => (
          <Button
            key={part.mode}
            variant="secondary"
            icon={part.icon}
            label={part.text}
            spokenLabel={`${label}: ${part.text}`}
            onPress={() => open(part.mode)}
          />
        ))}
    </View>
  );
}
