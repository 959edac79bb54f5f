import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { goBack } from './go-back';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the end. */
  children?: ReactNode;
};

export function Header({ title, subtitle, onBack = goBack, children }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-sm px-md py-sm">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <View className="flex-1 pl-xs">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
