import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { titleOf } from '../../i18n/names';
import type { Entry } from './entries';
import { EntrySummary } from './EntrySummary';
import { useDeleteSchedule } from './use-delete-schedule';

type Props = { entry: Entry; onMore: (entry: Entry) => void };

export const EntryRow = memo(function EntryRow({ entry, onMore }: Props): ReactNode {
  const deleteSchedule = useDeleteSchedule();
  const swipeable = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);

  function askToDelete(): void {
    swipeable.current?.close();
    void deleteSchedule(entry.schedule);
  }

  function open(): void {
    if (!swiping.current) router.navigate(`/schedule/${entry.schedule.id}`);
  }

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={{ flexGrow: 1 }}
      childrenContainerStyle={{ flexGrow: 1 }}
      renderRightActions={(progress) => <DeleteHint progress={progress} />}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={askToDelete}
    >
      <Card className="grow flex-row items-center pr-xs">
        <Pressable
          role="button"
          onPress={open}
          className="flex-1 flex-row py-3 pl-3 active:opacity-70"
        >
          <EntrySummary entry={entry} />
        </Pressable>
        <IconButton
          variant="plain"
          tone="muted"
          icon={Ellipsis}
          label={t('library.moreFor', { title: titleOf(entry.schedule) })}
          onPress={() => onMore(entry)}
        />
      </Card>
    </Swipeable>
  );
}, haveSameProps);

/** Entries are made afresh whenever any schedule or run changes. */
function haveSameProps(before: Props, after: Props): boolean {
  return shallow(before.entry, after.entry) && before.onMore === after.onMore;
}

/** Grows in the gap that the swipe opens, so that it never shows through the translucent card. */
function DeleteHint({ progress }: { progress: SharedValue<number> }): ReactNode {
  const grow = useAnimatedStyle(() => ({ transform: [{ scale: Math.min(1, progress.get()) }] }));
  return (
    <Animated.View aria-hidden style={[{ alignSelf: 'center', transformOrigin: 'right' }, grow]}>
      <View className="mx-md h-glove w-glove items-center justify-center rounded-full bg-danger">
        <Icon icon={Trash2} tone="onAccent" size={24} />
      </View>
    </Animated.View>
  );
}
