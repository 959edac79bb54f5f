import { addTrack, LIMITS, type Schedule } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { describeLimit } from '../../../i18n/wording';
import { PastRuns } from '../../run/PastRuns';
import { useEditor } from '../state/use-editor';

export function ListFooter({
  schedule,
  canEdit,
}: {
  schedule: Schedule;
  canEdit: boolean;
}): ReactNode {
  return (
    <View className="gap-lg pb-lg">
      {canEdit && <AddTrack count={schedule.tracks.length} />}
      <PastRuns scheduleId={schedule.id} />
    </View>
  );
}

function AddTrack({ count }: { count: number }): ReactNode {
  const editor = useEditor();
  const isFull = count >= LIMITS.tracks;

  function add(): void {
    const track = { id: randomUUID(), name: t('editor.track.numbered', { number: count + 1 }) };
    editor.edit((schedule) => addTrack(schedule, track));
    editor.openSheet({ kind: 'track', trackId: track.id, isNew: true });
    editor.setState({ trackToFill: track.id });
  }

  return (
    <View className="gap-sm">
      <Button
        variant="secondary"
        icon={Plus}
        label={t('editor.track.add')}
        disabled={isFull}
        onPress={add}
      />
      {(isFull || count < 2) && (
        <Text variant="detail" tone="muted" className="px-md text-center">
          {isFull ? describeLimit('tracks') : t('editor.track.addHint')}
        </Text>
      )}
    </View>
  );
}
