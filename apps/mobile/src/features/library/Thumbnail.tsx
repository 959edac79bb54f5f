import type { Schedule } from '@meanwhile/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../theme/use-theme';
import { laneShapes, THUMBNAIL_SIZE } from './lane-shapes';

type Props = { schedule: Schedule; valid: boolean };

export const Thumbnail = memo(function Thumbnail({ schedule, valid }: Props): ReactNode {
  const { trackColor } = useTheme();
  return (
    <View aria-hidden className="h-16 w-16 items-center justify-center rounded-field bg-well">
      {valid && schedule.steps.length > 0 ? (
        <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
          {laneShapes(schedule).map(({ trackId, color, path }) => (
            <Path key={trackId} d={path} fill={trackColor(color)} />
          ))}
        </Svg>
      ) : (
        <Icon icon={PencilLine} tone="muted" size={24} />
      )}
    </View>
  );
});
