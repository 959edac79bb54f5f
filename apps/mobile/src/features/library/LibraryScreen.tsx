import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function LibraryScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState icon={ChartNoAxesGantt} title={t('library.empty.title')} />
    </Screen>
  );
}
