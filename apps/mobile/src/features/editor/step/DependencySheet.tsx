import { dependencyOn, removeDependency, setDependency, type Step } from '@meanwhile/core';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import { StepChecklist } from '../fields/StepChecklist';
import type { Change } from '../state/create-editor';
import { useContent, useEditor } from '../state/use-editor';

type Props = { step: Step; error?: string; onClose: () => void };

export function DependencySheet({ step, error, onClose }: Props): ReactNode {
  const editor = useEditor();
  const { schedule } = useContent();

  const choose = useCallback(
    (fromStepId: string, isChosen: boolean) => {
      const change: Change = (current) =>
        isChosen
          ? setDependency(current, step.id, dependencyOn(fromStepId))
          : removeDependency(current, step.id, fromStepId);
      editor.edit(change, 'dependencies');
    },
    [editor, step.id]
  );

  return (
    <Sheet
      fill
      title={t('editor.dependencies.title')}
      onClose={onClose}
      footer={<Button className="flex-1" label={t('common.done')} onPress={onClose} />}
    >
      <StepChecklist
        schedule={{ ...schedule, steps: schedule.steps.filter((other) => other !== step) }}
        chosenIds={step.dependencies.map((link) => link.fromStepId)}
        onChoose={choose}
      />
      {error !== undefined && (
        <View className="px-md pt-sm">
          <Notice tone="danger" message={error} />
        </View>
      )}
    </Sheet>
  );
}
