import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { t } from '../../i18n';
import { useTheme } from '../../theme/use-theme';
import { useSignOut } from '../sync/use-sign-out';

type Props = { onSignedOut: () => void; onDelete: () => void };

export function LeavingGroup({ onSignedOut, onDelete }: Props): ReactNode {
  const { colors } = useTheme();
  const signOut = useMutation({
    mutationFn: useSignOut(),
    onSuccess(hasSignedOut) {
      if (hasSignedOut) onSignedOut();
    },
  });

  function start(): void {
    if (!signOut.isPending) signOut.mutate();
  }

  return (
    <Group>
      <Row
        icon={LogOut}
        title={t('sync.signOut.label')}
        trailing={signOut.isPending && <ActivityIndicator color={colors.muted} />}
        onPress={start}
      />
      <Row icon={Trash} tone="danger" title={t('settings.delete.label')} onPress={onDelete} />
    </Group>
  );
}
