import { palettes } from '@meanwhile/design-tokens';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../theme/use-theme';
import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'detail' | 'icon'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { colors } = useTheme();
  const control = (
    <View>
      <Switch
        aria-label={row.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.line }}
        thumbColor={palettes.dark.ink}
      />
    </View>
  );
  return <Row {...row} trailing={control} />;
}
