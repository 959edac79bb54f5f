import { timesByStepId } from '@meanwhile/core';
import { type ReactNode, useMemo, useState } from 'react';
import { t } from '../../../i18n';
import { AreaSvg } from '../canvas/AreaSvg';
import { CanvasText, useTextScale } from '../canvas/CanvasText';
import type { Viewport } from '../canvas/use-viewport';
import { lanesIn } from '../chart/lane';
import { TimeChart } from '../chart/TimeChart';
import { useTimeScale } from '../chart/use-time-scale';
import type { Timetable } from '../timetable';
import { ResourceKey } from './ResourceKey';
import { describeBar, describeUsage } from './usage-figures';
import { layOutUsageLanes, type Usage, usageBars } from './usage-layout';
import { UsageBarButton } from './UsageBarButton';
import { UsagePlot } from './UsagePlot';

/** A narrower bar is drawn, but takes a tap only once it is zoomed. */
const NARROWEST_BUTTON = 8;

type Props = { timetable: Timetable; usages: Usage[] };

export function ResourceChart({ timetable, usages }: Props): ReactNode {
  const scale = useTimeScale(timetable);
  const lanes = layOutUsageLanes(usages, scale.frame.size.height, useTextScale());
  const slots = useMemo(() => timesByStepId(timetable.slots), [timetable]);

  // A tapped bar's description holds only until the times change.
  const [tapped, setTapped] = useState<{ timetable: Timetable; description: string }>();
  const selected = tapped?.timetable === timetable ? tapped.description : undefined;

  function draw({ area }: Viewport): ReactNode {
    const plots = lanesIn(area, lanes).map((lane) => ({
      lane,
      bars: usageBars(lane, slots, { area, pointsPerSec: scale.pointsPerSec }),
    }));
    return (
      <>
        <AreaSvg area={area}>
          {plots.map(({ lane, bars }) => (
            <UsagePlot key={lane.usage.resourceId} lane={lane} bars={bars} area={area} />
          ))}
        </AreaSvg>
        {plots.flatMap(({ lane, bars }) =>
          bars.map((bar) => {
            if (bar.width < NARROWEST_BUTTON) return null;
            const description = describeBar(bar, lane.usage.resource, timetable.originAt);
            const isSelected = description === selected;
            return (
              <UsageBarButton
                key={`${lane.usage.resourceId} ${bar.segment.startSec}`}
                lane={lane}
                bar={bar}
                description={description}
                selected={isSelected}
                onPress={() => setTapped(isSelected ? undefined : { timetable, description })}
              />
            );
          })
        )}
      </>
    );
  }

  return (
    <TimeChart
      summary={t('views.resources.summary')}
      timetable={timetable}
      scale={scale}
      lanes={lanes.map(({ usage, y, height }) => {
        const { id, name } = usage.resource;
        return { id, name, detail: describeUsage(usage), y, height };
      })}
      footer={
        selected ? (
          <CanvasText numberOfLines={3}>{selected}</CanvasText>
        ) : (
          <ResourceKey usages={usages} />
        )
      }
    >
      {draw}
    </TimeChart>
  );
}
