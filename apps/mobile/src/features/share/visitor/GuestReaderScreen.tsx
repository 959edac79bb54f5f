import { reviewDraft, type Schedule } from '@meanwhile/core';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useMemo } from 'react';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { EditorPanes } from '../../editor/EditorPanes';
import { EditorSheets } from '../../editor/sheets/EditorSheets';
import type { Content } from '../../editor/state/content';
import { createEditor } from '../../editor/state/create-editor';
import { ContentContext, EditorContext } from '../../editor/state/use-editor';
import { SaveCopyButton } from '../../sync/SaveCopyButton';
import { WithLink } from './WithLink';

/** What a viewer sees in the Editor, for a guest: read from the link, and never stored. */
export function GuestReaderScreen(): ReactNode {
  return <WithLink>{({ schedule }) => <Reader schedule={schedule} />}</WithLink>;
}

function asViewer(schedule: Schedule): Content {
  return { schedule, saved: { schedule, role: 'view', version: 0, savedAt: 0 }, canEdit: false };
}

function Reader({ schedule }: { schedule: Schedule }): ReactNode {
  const runtime = useRuntime();
  const editor = useMemo(() => createEditor(runtime, schedule.id), [runtime, schedule.id]);
  const content = useMemo(() => asViewer(schedule), [schedule]);
  const review = useMemo(() => reviewDraft(schedule), [schedule]);

  function run(): void {
    const live = runtime.runs.liveOf(schedule.id);
    if (live) router.navigate(`/run/${live.id}`);
    else editor.openSheet({ kind: 'startRun', schedule });
  }

  return (
    <EditorContext value={editor}>
      <ContentContext value={content}>
        <Screen sheets={<EditorSheets review={review} />}>
          <Header title={schedule.title} />
          <EditorPanes review={review} canEdit={false} />
          <ActionBar>
            <SaveCopyButton schedule={schedule} />
            <Button
              size="large"
              icon={Play}
              label={t('editor.run')}
              onPress={run}
              className="flex-1"
            />
          </ActionBar>
        </Screen>
      </ContentContext>
    </EditorContext>
  );
}
