import { deleteStep, duplicateStep, problemsOf, type Review, type Step } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback, useState } from 'react';
import { Coverable } from '../../../components/Coverable';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { errorAt } from '../../../i18n/wording';
import { EditSheet } from '../sheets/EditSheet';
import type { Change } from '../state/create-editor';
import { useEditor } from '../state/use-editor';
import { DependencySheet } from './DependencySheet';
import { StepForm } from './StepForm';

export function StepSheet({ step, review }: { step: Step; review: Review }): ReactNode {
  const editor = useEditor();
  const name = nameOf(step);
  const [isChoosing, setIsChoosing] = useState(false);
  const chooseDependencies = useCallback(() => setIsChoosing(true), []);

  function finishWith(change: Change, message: string): void {
    editor.closeSheet();
    editor.edit(change);
    editor.offerUndo(message);
  }
  const duplicate: Change = (schedule) => duplicateStep(schedule, step, randomUUID());
  const remove: Change = (schedule) => deleteStep(schedule, step.id);

  const actions = (
    <>
      <IconButton
        icon={Trash}
        tone="danger"
        label={t('editor.step.delete')}
        onPress={() => finishWith(remove, t('editor.deleted', { name }))}
      />
      <IconButton
        icon={Copy}
        label={t('editor.step.duplicate')}
        onPress={() => finishWith(duplicate, t('editor.step.duplicated', { name }))}
      />
    </>
  );

  return (
    <>
      <Coverable covered={isChoosing} className="absolute inset-0">
        <EditSheet title={t('editor.step.title')} actions={actions}>
          <StepForm step={step} review={review} onChooseDependencies={chooseDependencies} />
        </EditSheet>
      </Coverable>
      {isChoosing && (
        <DependencySheet
          step={step}
          error={errorAt(problemsOf(review.problems, step.id), 'dependencies')}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
