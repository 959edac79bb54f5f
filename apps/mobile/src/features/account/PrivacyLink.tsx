import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useOpenPrivacy } from './use-open-privacy';

export function PrivacyLink(): ReactNode {
  const openPrivacy = useOpenPrivacy();
  return (
    <Pressable
      role="link"
      onPress={openPrivacy}
      className="min-h-touch justify-center px-md active:opacity-70"
    >
      <Text variant="detail" tone="muted" className="underline">
        {t('account.privacy')}
      </Text>
    </Pressable>
  );
}
