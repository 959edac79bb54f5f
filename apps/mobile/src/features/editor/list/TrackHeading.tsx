import { moveTrack } from '@meanwhile/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { useEditor } from '../state/use-editor';
import { MoveButtons } from './MoveButtons';
import type { TrackRow } from './rows';

type Props = { row: TrackRow; canEdit: boolean; isReordering: boolean };

export function TrackHeading({ row, canEdit, isReordering }: Props): ReactNode {
  const editor = useEditor();
  const { id: trackId, color } = row.track;
  const name = nameOf(row.track);

  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-t-card border-x border-t border-line bg-card pl-md pt-xs">
      <TrackDot color={color} />
      <Text role="heading" variant="strong" className="flex-1">
        {name}
      </Text>
      {isReordering && (
        <MoveButtons
          name={name}
          place={row}
          onMove={(direction) => editor.edit((schedule) => moveTrack(schedule, trackId, direction))}
        />
      )}
      {canEdit && !isReordering && (
        <View className="pr-xs">
          <IconButton
            variant="plain"
            tone="muted"
            icon={Ellipsis}
            label={t('editor.track.edit', { name })}
            onPress={() => editor.openSheet({ kind: 'track', trackId })}
          />
        </View>
      )}
    </View>
  );
}
