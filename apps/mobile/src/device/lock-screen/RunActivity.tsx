import { Button, HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  buttonBorderShape,
  buttonStyle,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { TimerInterval } from '@meanwhile/core';
import type { Palette } from '@meanwhile/design-tokens';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { LockScreenFace, LockScreenLine } from '../../services/lock-screen';

export type ActivityFace = Omit<LockScreenFace, 'button'> & {
  button?: { label: string; stepName: string; target: string };
};

export type RunActivityProps = {
  current: ActivityFace;
  stale?: ActivityFace;
  colors: Pick<Palette, 'panel' | 'ink' | 'muted' | 'primary' | 'attention' | 'onAccent'>;
};

/**
 * The directive turns this function into text that the widget extension runs by itself. It can use
 * its arguments and @expo/ui, and nothing else from this file or the app. iOS allows it 160 pt.
 */
export function RunActivity(
  props: RunActivityProps,
  environment: LiveActivityEnvironment
): LiveActivityLayout {
  'widget';

  const { colors } = props;
  const face = (environment.isStale && props.stale) || props.current;
  const top = face.lines[0];
  const accent = top?.needsTap ? colors.attention : colors.primary;

  function span(timer: TimerInterval): { lower: Date; upper: Date } {
    return { lower: new Date(timer.fromAt), upper: new Date(timer.untilAt) };
  }

  function words(text: string, size: number, color: string): ReactElement {
    const look = [font({ size, weight: 'semibold' }), foregroundStyle(color), lineLimit(1)];
    return <Text modifiers={look}>{text}</Text>;
  }

  // A system countdown takes all the width that it is offered, so it is given a limit.
  function reading(line: LockScreenLine, maxWidth: number): ReactElement {
    const look = [
      font({ size: 15, weight: 'semibold' }),
      monospacedDigit(),
      foregroundStyle(line.needsTap ? colors.attention : colors.ink),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment('trailing'),
      frame({ maxWidth, alignment: 'trailing' }),
      layoutPriority(1),
    ];
    if (line.timer) return <Text timerInterval={span(line.timer)} countsDown modifiers={look} />;
    return <Text modifiers={look}>{line.status}</Text>;
  }

  const symbol = (
    <Image systemName={top?.needsTap ? 'hand.tap.fill' : 'timer'} size={15} color={accent} />
  );

  const progress = (
    <ProgressView
      value={face.progress.share}
      timerInterval={face.progress.timer && span(face.progress.timer)}
      countsDown={false}
      modifiers={[progressViewStyle('linear'), labelsHidden(), tint(accent)]}
    />
  );

  const button = face.button && (
    <VStack spacing={2} modifiers={[frame({ width: 84 })]}>
      <Button
        target={face.button.target}
        modifiers={[
          buttonStyle('borderedProminent'),
          buttonBorderShape('capsule'),
          tint(accent),
          accessibilityLabel(`${face.button.label} ${face.button.stepName}`),
        ]}
      >
        <HStack modifiers={[frame({ width: 56, height: 30 })]}>
          {words(face.button.label, 17, colors.onAccent)}
        </HStack>
      </Button>
      {words(face.button.stepName, 11, colors.muted)}
    </VStack>
  );

  const steps = (
    <HStack spacing={12}>
      <VStack alignment="leading" spacing={2}>
        {face.lines.map((line, place) => (
          <HStack key={place} spacing={6}>
            <Image systemName="circle.fill" size={8} color={line.color} />
            {words(line.stepName, 15, colors.ink)}
            <Spacer minLength={0} />
            {reading(line, 84)}
          </HStack>
        ))}
        {face.footer ? words(face.footer, 12, colors.muted) : null}
      </VStack>
      {button}
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={6} modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.panel)]}>
        <HStack spacing={6}>
          {symbol}
          {words(face.title, 13, colors.muted)}
          <Spacer />
          {words(face.summary, 13, accent)}
        </HStack>
        {steps}
        {progress}
      </VStack>
    ),
    compactLeading: symbol,
    compactTrailing: top && reading(top, 56),
    minimal: symbol,
    expandedLeading: words(face.title, 13, colors.muted),
    expandedTrailing: words(face.summary, 13, accent),
    expandedBottom: (
      <VStack spacing={6} modifiers={[padding({ horizontal: 6 })]}>
        {steps}
        {progress}
      </VStack>
    ),
  };
}
