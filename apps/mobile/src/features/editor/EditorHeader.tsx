import { formatLength, type Review } from '@meanwhile/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { joinFacts } from '../../i18n/wording';
import { useEditor, useEditorState } from './state/use-editor';

export const EditorHeader = memo(function EditorHeader({ review }: { review: Review }): ReactNode {
  const { schedule, plan } = review;
  const editor = useEditor();
  const canUndo = useEditorState(({ history }) => history.length > 0);
  const count = schedule.steps.length;
  const summary = joinFacts([plan && formatLength(plan.totalSec), t('common.steps', { count })]);

  return (
    <Header
      title={schedule.title.trim() || t('editor.newSchedule')}
      subtitle={count > 0 ? summary : undefined}
    >
      {canUndo && <IconButton icon={Undo2} label={t('editor.undo')} onPress={editor.undo} />}
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => editor.openSheet({ kind: 'menu' })}
      />
    </Header>
  );
});
