import { trackColor } from '@meanwhile/core';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useTheme } from '../../theme/use-theme';

/** Three tracks that finish together. */
const LANE_WIDTHS = ['100%', '65%', '35%'] as const;
const PULSE_MS = 600;

export function Progress(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('create.working.title')}
      className="grow items-center justify-center gap-sm p-lg"
    >
      <View className="mb-md w-40 items-end gap-sm">
        {LANE_WIDTHS.map((width, place) => (
          <Lane key={width} place={place} />
        ))}
      </View>
      <Text variant="heading" className="text-center">
        {t('create.working.title')}
      </Text>
      <Text tone="muted" className="text-center">
        {t('create.working.message')}
      </Text>
    </View>
  );
}

function Lane({ place }: { place: number }): ReactNode {
  const backgroundColor = useTheme().trackColor(trackColor(place));
  const opacity = useSharedValue(0.3);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    const toAndFro = withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true);
    opacity.set(withDelay((place * PULSE_MS) / LANE_WIDTHS.length, toAndFro));
  }, [opacity, place]);

  return (
    <Animated.View style={[{ width: LANE_WIDTHS[place] }, pulse]}>
      <View className="h-md rounded-full" style={{ backgroundColor }} />
    </Animated.View>
  );
}
