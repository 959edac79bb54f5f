import { offerStart, planSchedule, type Schedule, type TargetTime } from '@meanwhile/core';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { useMinute } from '../../runtime/clock';
import { useRuntime } from '../../runtime/use-runtime';
import { MissedWaits } from './MissedWaits';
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
  const { totalSec, missedWaits } = useMemo(() => planSchedule(schedule), [schedule]);
  const { anchor } = schedule;
  const suggest = (kind: TargetTime['kind']): TargetTime =>
    suggestTarget({ kind, anchor, totalSec, now });
  const [target, setTarget] = useState(() => anchor && suggest(anchor.kind));

  function start(): void {
    const at = Date.now();
    const runId = runs.start(schedule, target ? offerStart(target, totalSec, at) : { at });
    onClose();
    router.navigate(`/run/${runId}`);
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
      {missedWaits.length > 0 && <MissedWaits schedule={schedule} waits={missedWaits} />}
    </Sheet>
  );
}
