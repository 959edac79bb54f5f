import { MINUTE_SEC, type Run, SECOND_MS } from '@meanwhile/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useMinute } from '../../../runtime/clock';
import { statusOf } from '../../../runtime/runs';
import { useRuntime } from '../../../runtime/use-runtime';
import { describeLastAction } from '../wording';

const OFFERED_FOR_MS = 15 * MINUTE_SEC * SECOND_MS;

/** A way back into a run that a tap has just ended, unless its schedule is running again. */
export function UndoEnding({ run, onUndo }: { run: Run; onUndo: () => void }): ReactNode {
  const { runs, local } = useRuntime();
  const now = useMinute();
  const runsAgain = useStore(local.runs, () => runs.liveOf(run.schedule.id) !== undefined);
  const { endAt } = statusOf(run);
  const endedByTap = run.actions.at(-1)?.at === endAt;
  if (!endedByTap || runsAgain || now - endAt >= OFFERED_FOR_MS) return null;

  const action = describeLastAction(run);
  return (
    <Card className="flex-row items-center gap-sm py-sm pl-md pr-sm">
      <Text variant="detail" tone="muted" numberOfLines={3} className="flex-1">
        {t('run.summary.mistake', { action })}
      </Text>
      <Button
        size="large"
        variant="plain"
        icon={Undo2}
        label={t('common.undo')}
        spokenLabel={t('run.undo', { action })}
        onPress={onUndo}
      />
    </Card>
  );
}
