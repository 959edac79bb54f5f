import { LIMITS, problemsOf, type Review, type Step } from '@meanwhile/core';
import { type ReactNode, useMemo } from 'react';
import { NameField } from '../../../components/NameField';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { errorAt } from '../../../i18n/wording';
import { useContent } from '../state/use-editor';
import { WhyHere } from '../timing/WhyHere';
import { DependencyFields } from './DependencyFields';
import { LengthFields } from './LengthFields';
import { ResourceFields } from './ResourceFields';
import { TrackField } from './TrackField';
import { useChangeStep } from './use-change-step';

type Props = { step: Step; review: Review; onChooseDependencies: () => void };

/** Each part is handed only its own fields, so that a keystroke in one redraws none of the others. */
export function StepForm({ step, review, onChooseDependencies }: Props): ReactNode {
  const { tracks, resources } = useContent().schedule;
  const change = useChangeStep(step.id);
  const problems = useMemo(() => problemsOf(review.problems, step.id), [review, step.id]);

  return (
    <>
      <NameField
        label={t('editor.step.name')}
        value={step.name}
        onChangeText={(name) => change({ name })}
        error={errorAt(problems, 'name')}
        maxLength={LIMITS.stepNameChars}
      />
      <LengthFields
        stepId={step.id}
        durationSec={step.durationSec}
        variable={step.variable}
        minSec={step.minSec}
        maxSec={step.maxSec}
        manualStart={step.manualStart}
        problems={problems}
      />
      <DependencyFields
        stepId={step.id}
        links={step.dependencies}
        steps={review.schedule.steps}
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
        tall
      />
    </>
  );
}
