import type { Dependency, Step } from '@meanwhile/core';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useState } from 'react';
import { Field } from '../../../components/Field';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { nameById } from '../../../i18n/names';
import { DependencyRow } from './DependencyRow';

const SHOWN_AT_FIRST = 8;

type Props = {
  stepId: string;
  links: Dependency[];
  steps: Step[];
  error?: string;
  onChoose: () => void;
};

export const DependencyFields = memo(function DependencyFields({
  stepId,
  links,
  steps,
  error,
  onChoose,
}: Props): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const count = links.length;

  return (
    <Field label={t('editor.dependencies.title')} error={error}>
      <Group>
        {links.slice(0, shown).map((link) => (
          <DependencyRow
            key={link.fromStepId}
            stepId={stepId}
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
});
