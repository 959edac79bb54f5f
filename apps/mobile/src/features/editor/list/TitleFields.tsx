import { CATEGORIES, LIMITS } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dropdown } from '../../../components/Dropdown';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { describeProblem } from '../../../i18n/problems';
import { useContent, useEditor, useEditorState } from '../state/use-editor';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: t(`common.category.${value}`),
}));
const NO_TITLE = describeProblem({ code: 'empty', field: 'title', items: [] });

export function TitleFields(): ReactNode {
  const editor = useEditor();
  const { schedule, draft, saved } = useContent();
  const wasRefused = useEditorState((state) => state.wasRefused);
  const lacksTitle = schedule.title.trim() === '' && (wasRefused || saved !== undefined);

  return (
    <View className="flex-row items-start gap-sm">
      <TextField
        label={t('editor.title')}
        placeholder={t('editor.titleExample')}
        value={schedule.title}
        onChangeText={(title) => editor.edit((current) => ({ ...current, title }), 'title')}
        error={lacksTitle ? NO_TITLE : undefined}
        autoFocus={!saved && !draft}
        maxLength={LIMITS.titleChars}
        enterKeyHint="done"
        className="flex-1"
      />
      <View className="w-2/5">
        <Dropdown
          label={t('editor.category')}
          options={CATEGORY_OPTIONS}
          value={schedule.category}
          onChange={(category) => editor.edit((current) => ({ ...current, category }))}
        />
      </View>
    </View>
  );
}
