import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { t } from '../../i18n';
import { titleOf } from '../../i18n/names';
import { useExportSchedule } from '../files/use-export-schedule';
import { type Entry, isValid } from './entries';
import { useDeleteSchedule } from './use-delete-schedule';
import { useDuplicateSchedule } from './use-duplicate-schedule';

export function EntryMenu({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const duplicate = useDuplicateSchedule();
  const exportSchedule = useExportSchedule();
  const deleteSchedule = useDeleteSchedule();
  const { schedule, role } = entry;

  const copying: MenuItem[] = [
    { icon: Copy, title: t('library.duplicate'), onPress: () => duplicate(schedule) },
    { icon: FileUp, title: t('library.export'), onPress: () => void exportSchedule(schedule) },
  ];
  const removing: MenuItem = {
    icon: role === 'owner' ? Trash2 : LogOut,
    title: t(role === 'owner' ? 'library.delete.label' : 'library.leave.label'),
    tone: 'danger',
    onPress: () => void deleteSchedule(schedule),
  };
  const items = isValid(entry) ? [...copying, removing] : [removing];
  return <MenuSheet title={titleOf(schedule)} items={items} onClose={onClose} />;
}
