import { splitIntoTracks } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { t } from '../../../i18n';
import type { Editor } from './create-editor';

export function splitTracks(editor: Editor): void {
  const content = editor.content();
  if (!content) return;

  const parallel = splitIntoTracks(content.schedule, randomUUID, content.draft?.converted?.entry);
  editor.edit(() => parallel);
  editor.offerUndo(t('editor.split.done', { count: parallel.tracks.length }));
}
