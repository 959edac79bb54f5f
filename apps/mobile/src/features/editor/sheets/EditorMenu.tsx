import { hasRight } from '@meanwhile/contracts';
import { canSplitIntoTracks, type Schedule } from '@meanwhile/core';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { goBack } from '../../../components/go-back';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { useExportSchedule } from '../../files/use-export-schedule';
import { useDeleteSchedule } from '../../library/use-delete-schedule';
import { useDuplicateSchedule } from '../../library/use-duplicate-schedule';
import { splitTracks } from '../state/split-tracks';
import { useContent, useEditor } from '../state/use-editor';
import { useSave, useValidSchedule } from '../state/use-save';

export function EditorMenu(): ReactNode {
  const editor = useEditor();
  const { overlays } = useRuntime();
  const { schedule, draft, saved, canEdit } = useContent();
  const save = useSave();
  const validSchedule = useValidSchedule();
  const duplicateSchedule = useDuplicateSchedule();
  const exportSchedule = useExportSchedule();
  const deleteSchedule = useDeleteSchedule();

  function ifValid(act: (valid: Schedule) => unknown): void {
    const valid = validSchedule();
    if (valid) act(valid);
  }

  async function share(): Promise<void> {
    if (await save()) router.push(`/schedule/${schedule.id}/share`);
  }

  async function discard(): Promise<void> {
    const question = {
      title: t('editor.menu.discardQuestion'),
      confirmLabel: t('common.discard'),
    };
    if (await overlays.confirm({ ...question, destructive: true })) editor.dropDraft();
  }

  async function remove(): Promise<void> {
    if (!(await deleteSchedule(schedule))) return;
    editor.dropDraft();
    goBack();
  }

  const role = saved?.role ?? 'owner';
  const removal = hasRight(role, 'delete')
    ? { title: t('common.delete'), icon: Trash }
    : { title: t('editor.menu.leave'), icon: LogOut };
  const items: (MenuItem | false | undefined)[] = [
    canEdit &&
      hasRight(role, 'share') && {
        title: t('editor.menu.share'),
        icon: UserPlus,
        onPress: () => void share(),
      },
    canEdit &&
      canSplitIntoTracks(schedule) && {
        title: t('editor.split.action'),
        icon: Split,
        onPress: () => splitTracks(editor),
      },
    canEdit && {
      title: t('editor.menu.duplicate'),
      icon: Copy,
      onPress: () => ifValid(duplicateSchedule),
    },
    { title: t('editor.menu.export'), icon: FileUp, onPress: () => ifValid(exportSchedule) },
    draft &&
      saved && { title: t('editor.menu.discard'), icon: RotateCcw, onPress: () => void discard() },
    { ...removal, tone: 'danger', onPress: () => void remove() },
  ];

  return (
    <MenuSheet
      title={schedule.title.trim() || t('editor.newSchedule')}
      items={items.flatMap((item) => item || [])}
      onClose={editor.closeSheet}
    />
  );
}
