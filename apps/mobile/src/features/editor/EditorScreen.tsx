import { addTrack, createSchedule, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { useItem } from '../../storage/use-collection';
import { MissingScheduleScreen } from '../sync/MissingScheduleScreen';
import { EditorLayout } from './EditorLayout';
import { contentOf } from './state/content';
import { createEditor, untouchedBlank } from './state/create-editor';
import { ContentContext, EditorContext } from './state/use-editor';

export function EditorScreen(): ReactNode {
  const { id, blank: isBlank } = useLocalSearchParams<{ id: string; blank?: string }>();
  const runtime = useRuntime();
  const editor = useMemo(
    () => createEditor(runtime, id, isBlank ? blankSchedule(id) : undefined),
    [runtime, id, isBlank]
  );

  const blank = useStore(editor, untouchedBlank);
  const draft = useItem(runtime.local.drafts, id);
  const saved = useItem(runtime.local.schedules, id);
  const content = contentOf({ draft, saved, blank });

  if (!content) return <MissingScheduleScreen />;
  return (
    <EditorContext key={id} value={editor}>
      <ContentContext value={content}>
        <EditorLayout />
      </ContentContext>
    </EditorContext>
  );
}

function blankSchedule(id: string): Schedule {
  return addTrack(createSchedule({ id }), { id: randomUUID(), name: t('editor.track.first') });
}
