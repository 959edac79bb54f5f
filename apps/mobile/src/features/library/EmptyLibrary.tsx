import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

export function EmptyLibrary(): ReactNode {
  // On a new device, the account's schedules may be on their way.
  const isStarting = useStore(useRuntime().sync, (state) => state.isStarting);

  if (isStarting) return <Loading />;
  return (
    <EmptyState
      icon={ChartNoAxesGantt}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    />
  );
}
