import { fonts, radii, spacing, touchTargets, typeScale } from '@meanwhile/design-tokens';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useTheme } from '../theme/use-theme';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';

const Opener = (): ReactNode => <Icon icon={ChevronDown} tone="muted" />;
const Closer = (): ReactNode => <Icon icon={ChevronUp} tone="muted" />;
const Tick = (): ReactNode => <Icon icon={Check} tone="primary" />;

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Dropdown<Value extends string>({
  label,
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
    <View className="flex-row items-start gap-md">
      <View className="min-h-touch justify-center">
        <Text variant="label" tone="muted">
          {label}
        </Text>
      </View>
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
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        scrollViewProps={{ nestedScrollEnabled: true, keyboardShouldPersistTaps: 'handled' }}
        containerStyle={{ flex: 1 }}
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
    </View>
  );
}
