import { cx } from 'class-variance-authority';
import { type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  type NativeTouchEvent,
  Pressable,
  type ViewStyle,
} from 'react-native';
import type { Box } from './camera';

const TAP_SLOP = 15;

type Props = {
  box: Box;
  /** What screen readers say. */
  label: string;
  selected?: boolean;
  onPress: () => void;
  className?: string;
  style?: ViewStyle;
  children: ReactNode;
};

/** A part of a drawing that can be tapped. A pan keeps it under the finger, but is no tap. */
export function CanvasButton(props: Props): ReactNode {
  const { box, label, selected, onPress, className, style, children } = props;
  const touch = useRef<NativeTouchEvent>(undefined);

  function release(event: GestureResponderEvent): void {
    // A screen reader presses without a touch.
    if (!touch.current || !hasTravelled(touch.current, event.nativeEvent)) onPress();
    touch.current = undefined;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      onPressIn={({ nativeEvent }) => (touch.current = nativeEvent)}
      onPress={release}
      className={cx('absolute active:opacity-70', className)}
      style={{ left: box.x, top: box.y, width: box.width, height: box.height, ...style }}
    >
      {children}
    </Pressable>
  );
}

function hasTravelled(from: NativeTouchEvent, to: NativeTouchEvent): boolean {
  return Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) > TAP_SLOP;
}
