import { spacing } from '@meanwhile/design-tokens';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../i18n';
import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { CoverScreenContext } from './Screen';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { useBackButton } from './use-back-button';

const PULL_TO_CLOSE = 80;

type Props = {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a long list: the sheet takes its full height. */
  fill?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet, open for as long as it is mounted in a Screen's `sheets`.
 * It is no native modal, because iOS refuses to show one while another is up or leaving.
 */
export function Sheet({ title, onClose, footer, fill = false, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const coverScreen = use(CoverScreenContext);
  useEffect(() => coverScreen(), [coverScreen]);
  useBackButton(onClose);

  const pulled = useSharedValue(0);
  const followPull = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const pull = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > PULL_TO_CLOSE) scheduleOnRN(onClose);
      pulled.set(withTiming(0));
    });
  const height = { flexShrink: 1, flexGrow: fill ? 1 : 0 };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      collapsable={false}
      className="absolute inset-0 items-center justify-end"
      style={{
        paddingTop: insets.top + spacing.md,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Scrim onPress={onClose} />
      {/* The slide ends at a place in this view, which stays right if the keyboard opens meanwhile. */}
      <View collapsable={false} className="w-full max-w-page" style={height}>
        <Animated.View
          entering={SlideInDown.duration(220)}
          exiting={SlideOutDown.duration(150)}
          style={height}
        >
          <Animated.View style={[height, followPull]}>
            <View
              className="rounded-t-sheet border border-b-0 border-line bg-panel"
              style={[height, { paddingBottom: insets.bottom }]}
            >
              <GestureDetector gesture={pull}>
                <View collapsable={false} className="pl-md pr-sm pt-sm">
                  <View className="h-xs w-10 self-center rounded-full bg-line" />
                  <View className="flex-row items-center gap-sm">
                    <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
                      {title}
                    </Text>
                    <IconButton
                      variant="plain"
                      icon={X}
                      label={t('common.close')}
                      onPress={onClose}
                    />
                  </View>
                </View>
              </GestureDetector>
              {fill ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-md px-md pb-md pt-sm"
                >
                  {children}
                </ScrollView>
              )}
              {footer ? <ActionBar>{footer}</ActionBar> : null}
            </View>
          </Animated.View>
        </Animated.View>
      </View>
    </View>
  );
}
