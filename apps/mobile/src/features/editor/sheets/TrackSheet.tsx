import {
  changeTrack,
  deleteTrack,
  LIMITS,
  type Problem,
  problemsOf,
  type Track,
} from '@meanwhile/core';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { errorAt } from '../../../i18n/wording';
import { ColorField } from '../fields/ColorField';
import { useEditor } from '../state/use-editor';
import { EditSheet } from './EditSheet';

type Props = { track: Track; isNew?: boolean; problems: Problem[] };

export function TrackSheet({ track, isNew = false, problems }: Props): ReactNode {
  const editor = useEditor();

  function change(fields: Partial<Track>): void {
    editor.edit((schedule) => changeTrack(schedule, track.id, fields), track.id);
  }

  function remove(): void {
    editor.closeSheet();
    editor.edit((schedule) => deleteTrack(schedule, track.id));
    editor.offerUndo(t('editor.deleted', { name: nameOf(track) }));
  }

  return (
    <EditSheet title={t('editor.track.title')}>
      <TextField
        label={t('editor.track.name')}
        value={track.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={isNew ? editor.closeSheet : undefined}
        error={errorAt(problemsOf(problems, track.id), 'name')}
        autoFocus={isNew}
        selectTextOnFocus={isNew}
        maxLength={LIMITS.trackNameChars}
        enterKeyHint="done"
      />
      <ColorField value={track.color} onChange={(color) => change({ color })} />
      {!isNew && (
        <Group>
          <Row
            icon={Layers}
            title={t('timing.repeat.track')}
            detail={t('timing.repeat.trackHint')}
            onPress={() => editor.openSheet({ kind: 'repeat', trackId: track.id })}
          />
          <Row icon={Trash} tone="danger" title={t('editor.track.delete')} onPress={remove} />
        </Group>
      )}
    </EditSheet>
  );
}
