import { formatLength, type Review, type Step } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { nameById, nameOf } from '../../../i18n/names';
import { describeUse, describeWaits } from '../../../i18n/wording';
import { useEditor } from '../state/use-editor';
import { WhyHere } from '../timing/WhyHere';

/** A step for someone who may read it but not change it. */
export function StepDetailsSheet({ step, review }: { step: Step; review: Review }): ReactNode {
  const { closeSheet } = useEditor();
  const { steps, tracks, resources } = review.schedule;
  const lengths = [
    { title: t('editor.step.duration'), lengthSec: step.durationSec },
    { title: t('editor.step.minimum'), lengthSec: step.minSec },
    { title: t('editor.step.maximum'), lengthSec: step.maxSec },
  ];

  return (
    <Sheet title={t('editor.step.title')} onClose={closeSheet}>
      <Text variant="strong">{nameOf(step)}</Text>
      {step.notes ? <Text selectable>{step.notes}</Text> : null}
      <Group>
        <Row
          title={t('editor.step.track')}
          trailing={<Text className="max-w-[70%]">{nameById(tracks, step.trackId)}</Text>}
        />
        {lengths.map(
          ({ title, lengthSec }) =>
            lengthSec !== undefined && (
              <Row
                key={title}
                title={title}
                trailing={<Text tabular>{formatLength(lengthSec)}</Text>}
              />
            )
        )}
        {step.variable && (
          <Row title={t('editor.step.variable')} detail={t('editor.step.variableHint')} />
        )}
        {step.manualStart && (
          <Row title={t('editor.step.manual')} detail={t('editor.step.manualHint')} />
        )}
      </Group>
      <WhyHere review={review} stepId={step.id} />
      {step.dependencies.length > 0 && (
        <Group title={t('editor.dependencies.title')}>
          {step.dependencies.map((link) => (
            <Row
              key={link.fromStepId}
              title={nameById(steps, link.fromStepId)}
              detail={describeWaits(link)}
            />
          ))}
        </Group>
      )}
      {step.resources.length > 0 && (
        <Group title={t('editor.resources.title')}>
          {step.resources.map((use) => (
            <Row key={use.resourceId} title={describeUse(use, resources)} />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
