import { formatLength } from '@meanwhile/core';
import { type ReactNode, useMemo } from 'react';
import { t } from '../../../i18n';
import { overlaps } from '../canvas/camera';
import { useTextScale } from '../canvas/CanvasText';
import { TimeChart } from '../chart/TimeChart';
import { useTimeScale } from '../chart/use-time-scale';
import type { ViewProps } from '../timetable';
import { Connectors } from './Connectors';
import { StepBar } from './StepBar';
import { followedY, layOutOverview, layOutTimeline } from './timeline-layout';
import { TimelineKey } from './TimelineKey';

/** Zoom 1 fits the whole time across. A notch further out, the lanes shrink to fit as well. */
const OVERVIEW_ZOOM = 0.99;

export function Timeline({ timetable, onOpenStep }: ViewProps): ReactNode {
  const scale = useTimeScale(timetable, { minZoom: OVERVIEW_ZOOM });
  const { pointsPerSec } = scale;
  const frameHeight = scale.frame.size.height;
  const isOverview = scale.zoom < 1;
  const textScale = useTextScale();
  const layout = useMemo(
    () =>
      isOverview
        ? layOutOverview(timetable, { pointsPerSec, textScale }, frameHeight)
        : layOutTimeline(timetable, { pointsPerSec, textScale }),
    [timetable, isOverview, pointsPerSec, textScale, frameHeight]
  );
  const { lanes, bars } = layout;

  return (
    <TimeChart
      summary={t('views.timeline.summary', {
        steps: t('common.steps', { count: bars.length }),
        tracks: t('common.tracks', { count: lanes.length }),
        length: formatLength(timetable.totalSec),
      })}
      timetable={timetable}
      scale={scale}
      lanes={lanes}
      followY={followedY(layout, frameHeight)}
      footer={<TimelineKey steps={timetable.schedule.steps} />}
    >
      {({ area, camera, zoom }) => (
        <>
          <Connectors bars={bars} area={area} pointsPerSec={pointsPerSec} />
          {bars
            .filter((bar) => overlaps(bar.cell, area))
            .map((bar) => (
              <StepBar
                key={bar.slot.stepId}
                bar={bar}
                timetable={timetable}
                camera={camera}
                zoom={zoom}
                onOpenStep={onOpenStep}
              />
            ))}
        </>
      )}
    </TimeChart>
  );
}
