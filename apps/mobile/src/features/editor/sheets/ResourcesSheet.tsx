import { type Problem, problemsOf } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { locateProblem } from '../../../i18n/problems';
import { NewResourceField } from '../fields/NewResourceField';
import { useContent } from '../state/use-editor';
import { EditSheet } from './EditSheet';
import { ResourceRow } from './ResourceRow';

export function ResourcesSheet({ problems }: { problems: Problem[] }): ReactNode {
  const { schedule, canEdit } = useContent();

  return (
    <EditSheet title={t('editor.resources.title')}>
      <Group title={t('editor.resources.list')} footnote={t('editor.resources.hint')}>
        {schedule.resources.map((resource) =>
          canEdit ? (
            <ResourceRow
              key={resource.id}
              resource={resource}
              error={problemsOf(problems, resource.id).slice(0, 1).map(locateProblem)[0]}
            />
          ) : (
            <Row
              key={resource.id}
              title={resource.name}
              detail={t('editor.resources.withCapacity', { capacity: resource.capacity })}
            />
          )
        )}
        {canEdit && <NewResourceField count={schedule.resources.length} />}
      </Group>
    </EditSheet>
  );
}
