import type { Review } from '@meanwhile/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Repeat from 'lucide-react-native/icons/repeat';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { t } from '../../../i18n';
import { DraftNotices } from '../notices/DraftNotices';
import { PlanNotices } from '../notices/PlanNotices';
import { useEditor, useEditorState } from '../state/use-editor';
import { Tiles } from './Tiles';
import { TitleFields } from './TitleFields';

/** What concerns the whole schedule, above its tracks. */
export function Overview({ review, canEdit }: { review: Review; canEdit: boolean }): ReactNode {
  const editor = useEditor();
  const isReordering = useEditorState((state) => state.isReordering);
  const { steps, tracks } = review.schedule;

  return (
    <View className="gap-3 pb-3 pt-sm">
      {canEdit && <TitleFields />}
      <Tiles schedule={review.schedule} canEdit={canEdit} />
      <DraftNotices />
      <PlanNotices review={review} />
      {canEdit && (steps.length > 0 || tracks.length > 1) && (
        <View className="flex-row flex-wrap gap-x-sm">
          <Chip
            icon={ArrowUpDown}
            label={t('editor.reorder.begin')}
            selected={isReordering}
            onPress={() => editor.setState({ isReordering: !isReordering })}
          />
          <Chip
            icon={Repeat}
            label={t('timing.repeat.action')}
            onPress={() => editor.openSheet({ kind: 'repeat' })}
          />
          {review.plan && (
            <Chip
              icon={Zap}
              label={t('timing.optimize.title')}
              onPress={() => editor.openSheet({ kind: 'optimize' })}
            />
          )}
        </View>
      )}
    </View>
  );
}
