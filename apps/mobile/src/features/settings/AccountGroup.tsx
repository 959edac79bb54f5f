import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { t } from '../../i18n';

type Props = { email: string; onSetPassword: () => void };

export function AccountGroup({ email, onSetPassword }: Props): ReactNode {
  return (
    <Group title={t('settings.account')}>
      <Row leading={<Avatar name={email} />} title={email} detail={t('settings.signedIn')} />
      <Row
        icon={KeyRound}
        title={t('settings.password.label')}
        trailing={<Icon icon={ChevronRight} tone="muted" />}
        onPress={onSetPassword}
      />
    </Group>
  );
}
