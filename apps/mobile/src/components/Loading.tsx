import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '../i18n';
import { useTheme } from '../theme/use-theme';

export function Loading(): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center p-xl">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
    </View>
  );
}
