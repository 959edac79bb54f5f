import { type Resource, type ResourceUse, setResourceUse } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { Field } from '../../../components/Field';
import { Group } from '../../../components/Group';
import { t } from '../../../i18n';
import { NewResourceField } from '../fields/NewResourceField';
import { ResourceUseRow } from './ResourceUseRow';

type Props = { stepId: string; uses: ResourceUse[]; resources: Resource[]; error?: string };

export const ResourceFields = memo(function ResourceFields({
  stepId,
  uses,
  resources,
  error,
}: Props): ReactNode {
  const usesById = new Map(uses.map((use) => [use.resourceId, use]));
  return (
    <Field label={t('editor.resources.title')} error={error}>
      <Group>
        {resources.map((resource) => (
          <ResourceUseRow
            key={resource.id}
            stepId={stepId}
            resource={resource}
            use={usesById.get(resource.id)}
          />
        ))}
        <NewResourceField
          count={resources.length}
          andThen={(schedule, resourceId) =>
            setResourceUse(schedule, stepId, usesById.get(resourceId) ?? { resourceId, amount: 1 })
          }
        />
      </Group>
    </Field>
  );
});
