import type { Step } from '@meanwhile/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Field } from '../../../components/Field';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { nameById } from '../wording';
import { DependencyRow } from './DependencyRow';

const SHOWN_AT_FIRST = 8;

type Props = { step: Step; steps: Step[]; error?: string; onChoose: () => void };

export function DependencyFields({ step, steps, error, onChoose }: Props): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const count = step.dependencies.length;

  return (
    <Field label={t('editor.dependencies.title')} error={error}>
      <Group>
        {step.dependencies.slice(0, shown).map((link) => (
          <DependencyRow
            key={link.fromStepId}
            stepId={step.id}
            link={link}
            name={nameById(steps, link.fromStepId)}
          />
        ))}
        {count > shown && (
          <Row
            tone="primary"
            title={t('editor.dependencies.showAll', { count })}
            onPress={() => setShown(Infinity)}
          />
        )}
        <Row
          icon={Plus}
          tone="primary"
          title={t('editor.dependencies.choose')}
          onPress={onChoose}
        />
      </Group>
    </Field>
  );
}
