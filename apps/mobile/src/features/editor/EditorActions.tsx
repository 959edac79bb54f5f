import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUser } from '../../account/use-user';
import { useIsOnline } from '../../api/online';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useBackButton } from '../../components/use-back-button';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { SaveCopyButton } from '../sync/SaveCopyButton';
import { useContent, useEditor, useEditorState } from './state/use-editor';
import { useSave } from './state/use-save';

export function EditorActions({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const editor = useEditor();
  const { local, runs, overlays } = useRuntime();
  const { schedule, canEdit } = useContent();
  const save = useSave();
  const user = useUser();
  const isOnline = useIsOnline();
  const liveRunId = useStore(local.runs, () => runs.liveOf(schedule.id)?.id);

  const isReordering = useEditorState((state) => state.isReordering);
  const stopReordering = (): void => editor.setState({ isReordering: false });
  useBackButton(stopReordering, isReordering);

  async function saveAndReport(): Promise<void> {
    await save();
    const message = t(user && !isOnline ? 'editor.savedOffline' : 'editor.saved');
    if (!editor.content()?.draft) overlays.showToast({ message });
  }

  async function saveAndRun(): Promise<void> {
    const saved = await save();
    if (saved) editor.openSheet({ kind: 'startRun', schedule: saved });
  }

  if (isReordering) {
    return (
      <ActionBar>
        <Button size="large" className="flex-1" label={t('common.done')} onPress={stopReordering} />
      </ActionBar>
    );
  }

  // Running saves first, which changes that can only be copied don't allow.
  const canRun = canEdit || !hasChanges;
  const isEmpty = schedule.steps.length === 0 && liveRunId === undefined;
  return (
    <ActionBar>
      {!canEdit && <SaveCopyButton schedule={schedule} />}
      {canEdit && hasChanges && (
        <Button
          variant="secondary"
          size="large"
          className="flex-1"
          label={t('editor.save')}
          onPress={() => void saveAndReport()}
        />
      )}
      {canRun && (
        <Button
          size="large"
          className="flex-1"
          icon={Play}
          label={t(liveRunId ? 'editor.openRun' : 'editor.run')}
          disabled={isEmpty}
          onPress={() => (liveRunId ? router.navigate(`/run/${liveRunId}`) : void saveAndRun())}
        />
      )}
    </ActionBar>
  );
}
