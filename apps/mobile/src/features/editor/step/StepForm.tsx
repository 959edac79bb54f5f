import { LIMITS, problemsOf, type Review, type Step } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { useContent } from '../state/use-editor';
import { WhyHere } from '../timing/WhyHere';
import { errorAt } from '../wording';
import { DependencyFields } from './DependencyFields';
import { LengthFields } from './LengthFields';
import { ResourceFields } from './ResourceFields';
import { TrackField } from './TrackField';
import { useChangeStep } from './use-change-step';

type Props = { step: Step; review: Review; onChooseDependencies: () => void };

export function StepForm({ step, review, onChooseDependencies }: Props): ReactNode {
  const { steps, tracks, resources } = useContent().schedule;
  const change = useChangeStep(step.id);
  const problems = problemsOf(review.problems, step.id);

  return (
    <>
      <TextField
        label={t('editor.step.name')}
        value={step.name}
        onChangeText={(name) => change({ name })}
        error={errorAt(problems, 'name')}
        maxLength={LIMITS.stepNameChars}
        enterKeyHint="done"
      />
      <LengthFields step={step} problems={problems} />
      <DependencyFields
        step={step}
        steps={steps}
        error={errorAt(problems, 'dependencies', 'lagSec', 'maxWaitSec')}
        onChoose={onChooseDependencies}
      />
      <WhyHere review={review} stepId={step.id} />
      <ResourceFields
        stepId={step.id}
        uses={step.resources}
        resources={resources}
        error={errorAt(problems, 'resources', 'amount', 'setting')}
      />
      <TrackField stepId={step.id} trackId={step.trackId} tracks={tracks} />
      <TextField
        label={t('editor.step.notes')}
        value={step.notes ?? ''}
        onChangeText={(text) => change({ notes: text || undefined })}
        maxLength={LIMITS.notesChars}
        multiline
      />
    </>
  );
}
