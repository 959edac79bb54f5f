import type { RunStatus } from '@meanwhile/core';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { formatClock } from '../../../i18n/time';
import { useSecond } from '../../../runtime/clock';
import type { Viewport } from '../canvas/use-viewport';
import { cursorSec } from '../timetable';
import { Upright } from './Upright';

/** How far across the frame a followed cursor stands. A running step's name must fit before it. */
const FOLLOW_SHARE = 0.4;

type Props = { live: RunStatus; viewport: Viewport; pointsPerSec: number; isFollowed: boolean };

export function Cursor({ live, viewport, pointsPerSec, isFollowed }: Props): ReactNode {
  const now = useSecond();
  const x = cursorSec(live, now) * pointsPerSec;

  const { moveTo, stage } = viewport;
  useEffect(() => {
    if (isFollowed) moveTo({ x: x - stage.frame.width * FOLLOW_SHARE });
  }, [isFollowed, moveTo, stage, x]);

  return (
    <Upright viewport={viewport} x={x}>
      <View
        accessible
        role="img"
        aria-label={t('views.chart.cursor', { time: formatClock(now) })}
        className="-ml-[5px] w-2.5 flex-1 items-center"
      >
        <View className="h-2 w-2.5 rounded-b-full bg-ink" />
        <View className="w-0.5 flex-1 bg-ink opacity-50" />
      </View>
    </Upright>
  );
}
