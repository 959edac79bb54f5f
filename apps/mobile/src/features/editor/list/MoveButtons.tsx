import type { Direction } from '@meanwhile/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import type { Place } from './rows';

type Props = { name: string; place: Place; onMove: (direction: Direction) => void };

export function MoveButtons({ name, place, onMove }: Props): ReactNode {
  return (
    <View className="flex-row pr-xs">
      <IconButton
        variant="plain"
        tone="primary"
        icon={ArrowUp}
        label={t('editor.reorder.up', { name })}
        disabled={place.isFirst}
        onPress={() => onMove('up')}
      />
      <IconButton
        variant="plain"
        tone="primary"
        icon={ArrowDown}
        label={t('editor.reorder.down', { name })}
        disabled={place.isLast}
        onPress={() => onMove('down')}
      />
    </View>
  );
}
