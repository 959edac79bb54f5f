import { cx } from 'class-variance-authority';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { t } from '../../../i18n';
import { useMinute } from '../../../runtime/clock';
import type { Stage } from '../canvas/camera';
import { Canvas } from '../canvas/Canvas';
import { CanvasText, useTextScale } from '../canvas/CanvasText';
import { Drawing } from '../canvas/Drawing';
import { useViewport, type Viewport } from '../canvas/use-viewport';
import type { Timetable } from '../timetable';
import { axisMarks } from './axis-marks';
import { Cursor } from './Cursor';
import { type Lane, lanesIn } from './lane';
import { LaneName } from './LaneName';
import { Upright } from './Upright';
import type { TimeScale } from './use-time-scale';

type Props = {
  summary: string;
  timetable: Timetable;
  scale: TimeScale;
  lanes: Lane[];
  /** How far down to look while following a run. */
  followY?: number;
  footer: ReactNode;
  /** Draws what lies in the viewport's area. */
  children: (viewport: Viewport) => ReactNode;
};

/** Lanes under a time axis. In a run it has a cursor, which it follows until the user pans. */
export function TimeChart(props: Props): ReactNode {
  const { summary, timetable, scale, lanes, followY, footer, children } = props;
  const { frame, fitWidth, pointsPerSec, zoom, minZoom, maxZoom, setZoom } = scale;
  const { live } = timetable;
  const [hasMoved, setHasMoved] = useState(false);

  const height = lanes.reduce((sum, lane) => sum + lane.height, 0);
  const stage = useMemo((): Stage => {
    const drawing = { width: fitWidth, height };
    return { frame: frame.size, drawing, zooms: 'width', minZoom, maxZoom };
  }, [frame.size, fitWidth, height, minZoom, maxZoom]);
  const viewport = useViewport({ stage, zoom, onZoom: setZoom, onMove: () => setHasMoved(true) });
  const { area, camera, moveTo } = viewport;

  useEffect(() => {
    if (!hasMoved) moveTo({ y: followY });
  }, [hasMoved, moveTo, followY]);

  const textScale = useTextScale();
  const now = useMinute();
  const marks = frame.isMeasured
    ? axisMarks(timetable, { area, pointsPerSec, textScale, now })
    : [];

  const axis = (
    <View className="h-8 overflow-hidden border-b border-line">
      {marks.map(({ atSec, x, label, startsDay }) => (
        <Upright key={atSec} viewport={viewport} x={x}>
          <View
            className={cx(
              'mt-2.5 flex-1 border-l pl-xs',
              startsDay ? 'border-muted' : 'border-line'
            )}
          >
            <CanvasText tone={startsDay ? 'ink' : 'muted'}>{label}</CanvasText>
          </View>
        </Upright>
      ))}
    </View>
  );
  const backToNow = (
    <View className="flex-row">
      <Chip
        selected
        icon={LocateFixed}
        label={t('views.chart.now')}
        onPress={() => setHasMoved(false)}
      />
    </View>
  );

  return (
    <Canvas
      summary={summary}
      frame={frame}
      viewport={viewport}
      header={axis}
      footer={live && hasMoved ? backToNow : footer}
    >
      {marks.map(({ atSec, x, startsDay }) => (
        <Upright key={atSec} viewport={viewport} x={x}>
          <View className={cx('flex-1 bg-line', startsDay ? 'w-0.5' : 'w-px opacity-50')} />
        </Upright>
      ))}
      <Drawing viewport={viewport}>{children(viewport)}</Drawing>
      {lanesIn(area, lanes).map((lane) => (
        <LaneName key={lane.id} lane={lane} camera={camera} />
      ))}
      {live && (
        <Cursor
          live={live}
          viewport={viewport}
          pointsPerSec={pointsPerSec}
          isFollowed={!hasMoved}
        />
      )}
    </Canvas>
  );
}
