import { LIMITS } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { useContent, useEditor } from '../state/use-editor';
import { EditSheet } from './EditSheet';

export function NotesSheet(): ReactNode {
  const editor = useEditor();
  const { schedule, canEdit } = useContent();

  return (
    <EditSheet title={t('editor.notes.title')}>
      {canEdit ? (
        <TextField
          label={t('editor.notes.label')}
          hint={t('editor.notes.hint')}
          value={schedule.notes ?? ''}
          onChangeText={(text) =>
            editor.edit((current) => ({ ...current, notes: text || undefined }), 'notes')
          }
          autoFocus={!schedule.notes}
          maxLength={LIMITS.scheduleNotesChars}
          multiline
          tall
        />
      ) : (
        <Text selectable>{schedule.notes}</Text>
      )}
    </EditSheet>
  );
}
