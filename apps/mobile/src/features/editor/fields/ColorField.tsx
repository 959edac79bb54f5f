import { TRACK_COLORS } from '@meanwhile/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/use-theme';

type Props = { value: string; onChange: (color: string) => void };

export function ColorField({ value, onChange }: Props): ReactNode {
  const { trackColor } = useTheme();
  return (
    <Field label={t('editor.track.colour')}>
      <View role="radiogroup" className="-mx-xs flex-row flex-wrap">
        {TRACK_COLORS.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`editor.track.colours.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-touch w-1/4 p-xs active:opacity-70"
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: trackColor(color) }}
            >
              {color === value && <Icon icon={Check} tone="onAccent" />}
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
