import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { AppMark } from './AppMark';

/** Below this, the full masthead would push "Continue without account" out of sight. */
const ROOMY_HEIGHT = 800;

export function Masthead(): ReactNode {
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const name = (
    <Text role="heading" variant="title">
      {t('account.appName')}
    </Text>
  );

  if (!isRoomy) {
    return (
      <View className="flex-row flex-wrap items-center justify-center gap-sm px-touch">
        <AppMark size={32} />
        {name}
      </View>
    );
  }
  return (
    <View className="items-center gap-3 pb-sm">
      <AppMark size={64} />
      <View className="items-center">
        {name}
        <Text tone="muted" className="text-center">
          {t('account.tagline')}
        </Text>
      </View>
    </View>
  );
}
