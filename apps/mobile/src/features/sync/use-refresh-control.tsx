import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useUser } from '../../account/use-user';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { useTheme } from '../../theme/use-theme';

/** A list's pull to refresh, which syncs. A guest has nothing to sync, and so has none. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { overlays, sync } = useRuntime();
  const { colors } = useTheme();
  const user = useUser();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    if (!(await sync.now())) overlays.showToast({ message: t('sync.failed') });
    setRefreshing(false);
  }

  if (!user) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.panel}
    />
  );
}
