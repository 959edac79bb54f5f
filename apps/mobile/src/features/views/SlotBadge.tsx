import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { MANUAL_MARK, markOf } from './slot-mark';
import type { Slot } from './timetable';

/** A step's mark, with the word for it. */
export function SlotBadge({ slot }: { slot: Slot }): ReactNode {
  const mark = markOf(slot);
  if (!mark) return null;
  return (
    <View className="flex-row items-center gap-xs">
      <Icon icon={mark.icon} tone={mark.tone} size={14} />
      <Text variant="caption" tone={mark.tone}>
        {slot.phase && mark !== MANUAL_MARK
          ? t(`views.phase.${slot.phase}`)
          : t('views.step.manual')}
      </Text>
    </View>
  );
}
