import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '../../account/use-user';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { useItem } from '../../storage/use-collection';
import { syncStateOf } from '../../sync/sync-state';

/** Shows only while a signed-in user's schedule differs from the server's. */
export function SyncMark({ scheduleId }: { scheduleId: string }): ReactNode {
  const user = useUser();
  const saved = useItem(useRuntime().local.schedules, scheduleId);
  const state = user && saved ? syncStateOf(saved) : 'synced';
  if (state === 'synced') return null;

  const tone = state === 'queued' ? 'muted' : 'attention';
  return (
    <View className="flex-row items-center gap-xs">
      <Icon icon={state === 'queued' ? CloudUpload : TriangleAlert} tone={tone} size={14} />
      <Text variant="caption" tone={tone}>
        {t(`sync.state.${state}`)}
      </Text>
    </View>
  );
}
