import type { ReactNode } from 'react';
import { TitleAndCategory } from '../../../components/TitleAndCategory';
import { t } from '../../../i18n';
import { describeProblem } from '../../../i18n/problems';
import { useContent, useEditor, useEditorState } from '../state/use-editor';

const NO_TITLE = describeProblem({ code: 'empty', field: 'title', items: [] });

export function TitleFields(): ReactNode {
  const editor = useEditor();
  const { schedule, draft, saved } = useContent();
  const wasRefused = useEditorState((state) => state.wasRefused);
  const lacksTitle = schedule.title.trim() === '' && (wasRefused || saved !== undefined);

  function moveOnToFirstStep(): void {
    if (schedule.steps.length === 0) editor.setState({ trackToFill: schedule.tracks[0]?.id });
  }

  return (
    <TitleAndCategory
      title={schedule.title}
      category={schedule.category}
      placeholder={t('editor.titleExample')}
      error={lacksTitle ? NO_TITLE : undefined}
      autoFocus={!saved && !draft}
      onSubmitEditing={moveOnToFirstStep}
      onChangeTitle={(title) => editor.edit((current) => ({ ...current, title }), 'title')}
      onChangeCategory={(category) => editor.edit((current) => ({ ...current, category }))}
    />
  );
}
