import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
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
    <Pressable
      role="button"
      aria-label={describeSlot(slot, timetable.originAt)}
      onPress={() => onOpenStep(slot.stepId)}
      className="absolute active:opacity-70"
      style={{ left: cell.x, top: cell.y, width: cell.width, height: cell.height }}
    >
      <BarShape bar={bar} live={timetable.live} />
      {bar.label.nameLines > 0 && <BarLabel bar={bar} camera={camera} zoom={zoom} />}
    </Pressable>
  );
});
