import { offerStart, planSchedule, type Schedule, type TargetTime } from '@meanwhile/core';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { useMinute } from '../../runtime/clock';
import { useRuntime } from '../../runtime/use-runtime';
import { startLabel, suggestTarget } from './start/start-choice';
import { StartOutlook } from './start/StartOutlook';

const WHEN_OPTIONS = (['now', 'start', 'finish'] as const).map((value) => ({
  value,
  label: t(`run.start.when.${value}`),
}));

type Props = { schedule: Schedule; onClose: () => void };

/** Asks when to run a valid schedule, starts the run and opens it. */
export function StartRunSheet({ schedule, onClose }: Props): ReactNode {
  const { runs, services } = useRuntime();
  const now = useMinute();
  const { totalSec } = useMemo(() => planSchedule(schedule), [schedule]);
  const { anchor } = schedule;
  const suggest = (kind: TargetTime['kind']): TargetTime =>
    suggestTarget({ kind, anchor, totalSec, now });
  const [target, setTarget] = useState(() => anchor && suggest(anchor.kind));
  const [liveRun] = useState(() => runs.liveOf(schedule.id));

  function open(runId: string): void {
    onClose();
    router.navigate(`/run/${runId}`);
  }

  function start(): void {
    const at = Date.now();
    open(runs.start(schedule, target ? offerStart(target, totalSec, at) : { at }));
  }

  if (liveRun) {
    return (
      <Sheet title={t('run.start.title')} onClose={onClose}>
        <Notice message={t('run.start.alreadyLive')} />
        <Button size="large" label={t('run.start.open')} onPress={() => open(liveRun.id)} />
      </Sheet>
    );
  }

  const offer = offerStart(target ?? { kind: 'start', at: now }, totalSec, now);
  const startButton = (
    <Button
      size="large"
      icon={offer.at > now ? CalendarClock : Play}
      label={startLabel(offer, now)}
      onPress={start}
      className="flex-1"
    />
  );
  return (
    <Sheet title={t('run.start.title')} onClose={onClose} footer={startButton}>
      <SegmentedControl
        options={WHEN_OPTIONS}
        value={target?.kind ?? 'now'}
        onChange={(when) => setTarget(when === 'now' ? undefined : suggest(when))}
      />
      {target && (
        <services.TimePicker
          label={t(`run.start.when.${target.kind}`)}
          mode="datetime"
          at={target.at}
          onChange={(at) => setTarget({ kind: target.kind, at })}
        />
      )}
      <StartOutlook offer={offer} target={target} totalSec={totalSec} now={now} />
    </Sheet>
  );
}
