import { fonts, radii, spacing, touchTargets, typeScale } from '@meanwhile/design-tokens';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import type { TimePickerProps } from '../../src/services/time-picker';
import { useTheme } from '../../src/theme/use-theme';

const INPUTS = {
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserTimePicker({ label, mode, at, onChange }: TimePickerProps): ReactNode {
  const { colors } = useTheme();
  const { type, pattern } = INPUTS[mode];
  return (
    <input
      aria-label={label}
      type={type}
      value={format(at, pattern)}
      onChange={({ target }) => {
        const date = parse(target.value, pattern, at);
        if (isValid(date)) onChange(date.getTime());
      }}
      style={{
        alignSelf: 'flex-start',
        height: touchTargets.touch,
        paddingInline: spacing.md,
        border: `1px solid ${colors.line}`,
        borderRadius: radii.field,
        background: colors.well,
        color: colors.ink,
        fontFamily: fonts.medium,
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}
