import { formatLength } from '@meanwhile/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { t } from '../../i18n';
import { formatDayAndClock } from '../../i18n/time';
import { useMinute } from '../../runtime/clock';
import { useRuntime } from '../../runtime/use-runtime';
import { useItems } from '../../storage/use-collection';

const FIRST_ROWS = 3;
const FURTHER_ROWS = 20;

/** A schedule's ended runs, latest first. It sits inside a list, so it draws a few at a time. */
export function PastRuns({ scheduleId }: { scheduleId: string }): ReactNode {
  const [rows, setRows] = useState(FIRST_ROWS);
  const now = useMinute();
  const past = useItems(useRuntime().local.runs)
    .flatMap(({ run, outcome }) =>
      outcome && run.schedule.id === scheduleId ? { run, outcome } : []
    )
    .sort((a, b) => b.run.startedAt - a.run.startedAt);
  if (past.length === 0) return null;

  return (
    <Group title={t('run.past.title')}>
      {past.slice(0, rows).map(({ run, outcome: { finished, elapsedSec, plannedSec } }) => (
        <Row
          key={run.id}
          icon={finished ? CircleCheck : Flag}
          title={formatDayAndClock(run.startedAt, now)}
          detail={t(finished ? 'run.past.finished' : 'run.past.abandoned', {
            length: formatLength(elapsedSec),
            planned: formatLength(plannedSec),
          })}
          trailing={<Icon icon={ChevronRight} tone="muted" />}
          onPress={() => router.navigate(`/run/${run.id}`)}
        />
      ))}
      {past.length > rows && (
        <Row
          tone="primary"
          title={t('run.past.more')}
          onPress={() => setRows(rows + FURTHER_ROWS)}
        />
      )}
    </Group>
  );
}
