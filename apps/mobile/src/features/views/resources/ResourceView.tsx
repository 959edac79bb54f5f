import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactNode, useMemo } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import { useIsTablet } from '../../../theme/use-is-tablet';
import type { ViewProps } from '../timetable';
import { ResourceChart } from './ResourceChart';
import { ResourceTable } from './ResourceTable';
import { usagesOf } from './usage-layout';

export function ResourceView({ timetable }: ViewProps): ReactNode {
  const isTablet = useIsTablet();
  const usages = useMemo(() => usagesOf(timetable), [timetable]);
  if (usages.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('views.resources.empty.title')}
        message={t('views.resources.empty.message')}
      />
    );
  }
  return isTablet ? (
    <ResourceChart timetable={timetable} usages={usages} />
  ) : (
    <ResourceTable usages={usages} />
  );
}
