import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { hasTypedSteps } from './typed-steps';
import { useEditor } from './use-editor';
import { useSave } from './use-save';

/** Asks before unsaved changes are left behind, whether by a button or by a swipe. */
export function useLeaveGuard(hasChanges: boolean): void {
  const editor = useEditor();
  const { overlays } = useRuntime();
  const navigation = useNavigation();
  const save = useSave();

  async function mayLeave(): Promise<boolean> {
    // Deleting drops the draft and leaves at once, before `hasChanges` has caught up.
    if (!editor.content()?.draft && !hasTypedSteps(editor.getState())) return true;

    const saving = editor.content()?.canEdit ? [{ answer: 'save', label: t('editor.save') }] : [];
    const answer = await overlays.ask({
      title: t(saving.length > 0 ? 'editor.leave.title' : 'editor.menu.discardQuestion'),
      choices: [
        ...saving,
        { answer: 'discard', label: t('common.discard'), variant: 'danger' },
        { answer: 'stay', label: t('editor.leave.stay'), variant: 'secondary' },
      ],
    });
    if (answer === 'save') return (await save()) !== undefined;
    if (answer === 'discard') editor.dropDraft();
    return answer === 'discard';
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void mayLeave().then((may) => may && navigation.dispatch(data.action));
  });
}
