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
import { currentStepsY, layOutTimeline } from './timeline-layout';
import { TimelineKey } from './TimelineKey';

export function Timeline({ timetable, onOpenStep }: ViewProps): ReactNode {
  const scale = useTimeScale(timetable);
  const { pointsPerSec } = scale;
  const textScale = useTextScale();
  const layout = useMemo(
    () => layOutTimeline(timetable, { pointsPerSec, textScale }),
    [timetable, pointsPerSec, textScale]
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
      followY={currentStepsY(layout, scale.frame.size.height)}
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
