import { memo, type ReactNode } from 'react';
import { CanvasButton } from '../canvas/CanvasButton';
import type { Viewport } from '../canvas/use-viewport';
import { describeSlot } from '../slot-words';
import type { ViewProps } from '../timetable';
import { BarLabel } from './BarLabel';
import { BarShape } from './BarShape';
import type { Bar } from './timeline-layout';

type Props = ViewProps & Pick<Viewport, 'camera' | 'zoom'> & { bar: Bar };

export const StepBar = memo(function StepBar(props: Props): ReactNode {
  const { bar, timetable, camera, zoom, onOpenStep } = props;
  const { cell, slot } = bar;
  return (
    <CanvasButton
      box={cell}
      label={describeSlot(slot, timetable.originAt)}
      onPress={() => onOpenStep(slot.stepId)}
    >
      <BarShape bar={bar} live={timetable.live} />
      {bar.label.nameLines > 0 && (
        <BarLabel bar={bar} live={timetable.live} camera={camera} zoom={zoom} />
      )}
    </CanvasButton>
  );
});
