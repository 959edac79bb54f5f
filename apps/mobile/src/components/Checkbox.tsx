import { touchTargets } from '@meanwhile/design-tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useTheme } from '../theme/use-theme';
import { Icon } from './Icon';
import { Text } from './Text';

const BOX_RADIUS = 7;

type Props = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export function Checkbox({ label, detail, checked, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const words = (
    <View className="flex-1 py-xs pl-3">
      <Text>{label}</Text>
      {detail !== undefined && (
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={detail}
      useBuiltInState={false}
      isChecked={checked}
      onPress={() => onChange(!checked)}
      size={24}
      fillColor={colors.primary}
      style={{ minHeight: touchTargets.touch }}
      iconStyle={{ borderRadius: BOX_RADIUS }}
      innerIconStyle={{
        borderRadius: BOX_RADIUS,
        borderWidth: 1.5,
        borderColor: checked ? colors.primary : colors.muted,
      }}
      iconComponent={checked ? <Icon icon={Check} tone="onAccent" size={16} /> : <View />}
      textComponent={words}
    />
  );
}
