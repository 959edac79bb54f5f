import { fonts, radii, spacing, touchTargets, typeScale } from '@meanwhile/design-tokens';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import DropDownPicker from 'react-native-dropdown-picker';
import { useTheme } from '../theme/use-theme';
import { Field } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';

/** The half row shows that a longer list scrolls. */
const ROWS_IN_VIEW = 5.5;

const Opener = (): ReactNode => <Icon icon={ChevronDown} tone="muted" />;
const Closer = (): ReactNode => <Icon icon={ChevronUp} tone="muted" />;
const Tick = (): ReactNode => <Icon icon={Check} tone="primary" />;

type Props<Value> = {
  label: string;
  inline?: boolean;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Dropdown<Value extends string>({
  label,
  inline,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors, scheme } = useTheme();
  const [open, setOpen] = useState(false);
  // An open list keeps the callback that it opened with, which would undo any edit made since.
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });

  const chosen = options.find((option) => option.value === value);
  const frame = {
    backgroundColor: colors.well,
    borderColor: colors.line,
    borderRadius: radii.field,
  };

  return (
    <Field label={label} inline={inline}>
      <DropDownPicker
        props={{
          accessibilityRole: 'button',
          'aria-label': `${label}: ${chosen?.label ?? ''}`,
          'aria-expanded': open,
        }}
        itemProps={{ accessibilityRole: 'menuitem' }}
        theme={scheme === 'dark' ? 'DARK' : 'LIGHT'}
        items={options}
        value={value}
        setValue={(choose) => latestOnChange.current(choose(value))}
        open={open}
        setOpen={setOpen}
        maxHeight={ROWS_IN_VIEW * touchTargets.touch}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        scrollViewProps={{ nestedScrollEnabled: true, keyboardShouldPersistTaps: 'handled' }}
        style={[frame, { minHeight: touchTargets.touch, paddingHorizontal: spacing.md }]}
        // In the flow of the form, so that no scroll view or sheet can clip the list.
        dropDownContainerStyle={[frame, { position: 'relative', top: 0 }]}
        listItemContainerStyle={{
          height: 'auto',
          minHeight: touchTargets.touch,
          paddingHorizontal: spacing.md,
        }}
        textStyle={{ ...typeScale.body, fontFamily: fonts.regular, color: colors.ink }}
        ArrowDownIconComponent={Opener}
        ArrowUpIconComponent={Closer}
        TickIconComponent={Tick}
      />
    </Field>
  );
}
