import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useOpenFile } from '../files/use-open-file';

export const LibraryHeader = memo(function LibraryHeader(): ReactNode {
  const openFile = useOpenFile();
  return (
    <View className="flex-row items-center gap-sm px-md py-sm">
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1 pl-xs">
        {t('library.title')}
      </Text>
      <IconButton
        icon={FolderOpen}
        label={t('library.file.open')}
        onPress={() => void openFile()}
      />
      <IconButton
        icon={Settings}
        label={t('library.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
});
