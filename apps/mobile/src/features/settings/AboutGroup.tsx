import Constants from 'expo-constants';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useOpenPrivacy } from '../account/use-open-privacy';

export function AboutGroup(): ReactNode {
  const openPrivacy = useOpenPrivacy();
  return (
    <Group title={t('settings.about')}>
      <Row
        icon={ShieldCheck}
        title={t('account.privacy')}
        detail={t('settings.privacyDetail')}
        trailing={<Icon icon={ArrowUpRight} tone="muted" />}
        onPress={openPrivacy}
      />
      <Row
        icon={Info}
        title={t('settings.version')}
        trailing={<Text tone="muted">{Constants.expoConfig?.version}</Text>}
      />
    </Group>
  );
}
