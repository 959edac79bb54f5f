import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { t } from '../../i18n';
import { openBlankSchedule } from '../editor/open-blank-schedule';

export function CreateMenu({ onClose }: { onClose: () => void }): ReactNode {
  const items: MenuItem[] = [
    {
      icon: Sparkles,
      title: t('library.createMenu.describe'),
      detail: t('library.createMenu.describeDetail'),
      onPress: () => router.navigate('/create'),
    },
    {
      icon: ListPlus,
      title: t('library.createMenu.blank'),
      detail: t('library.createMenu.blankDetail'),
      onPress: openBlankSchedule,
    },
  ];
  return <MenuSheet title={t('library.createMenu.title')} items={items} onClose={onClose} />;
}
