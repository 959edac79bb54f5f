import type { Run } from '@meanwhile/core';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { statusOf } from '../../../runtime/runs';
import { MicButton } from '../../voice/MicButton';
import type { RunControls } from '../use-run-controls';
import { describeLastAction } from '../wording';

type Props = { run: Run; controls: RunControls; onOpenNotes: () => void };

/** The buttons for the run as a whole. */
export function RunBar({ run, controls, onOpenNotes }: Props): ReactNode {
  const action = describeLastAction(run);
  return (
    <ActionBar>
      <IconButton
        size="large"
        icon={Undo2}
        label={action ? t('run.undo', { action }) : t('common.undo')}
        disabled={!action}
        onPress={() => controls.undo(run)}
      />
      <Button size="large" className="flex-1" {...timerButton(run, controls)} />
      {run.schedule.notes ? (
        <IconButton size="large" icon={NotebookText} label={t('run.notes')} onPress={onOpenNotes} />
      ) : null}
      <MicButton runId={run.id} />
    </ActionBar>
  );
}

function timerButton(run: Run, controls: RunControls): ComponentProps<typeof Button> {
  const { callOff, resume, pause } = controls;
  switch (statusOf(run).state) {
    case 'scheduled':
      return { variant: 'secondary', icon: X, label: t('run.callOff.label'), onPress: callOff };
    case 'paused':
      return { variant: 'attention', icon: Play, label: t('run.action.resume'), onPress: resume };
    default:
      return { variant: 'secondary', icon: Pause, label: t('run.action.pause'), onPress: pause };
  }
}
