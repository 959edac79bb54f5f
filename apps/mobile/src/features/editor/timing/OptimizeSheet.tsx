import { formatLength } from '@meanwhile/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useEditor } from '../state/use-editor';
import { type Outcome, useOptimize } from './use-optimize';

export function OptimizeSheet(): ReactNode {
  const editor = useEditor();
  const { share, outcome } = useOptimize();

  function undo(): void {
    editor.undo();
    editor.closeSheet();
  }

  const footer = (
    <>
      {outcome?.after && (
        <Button variant="secondary" className="flex-1" label={t('common.undo')} onPress={undo} />
      )}
      <Button
        variant={outcome ? 'primary' : 'secondary'}
        className="flex-1"
        label={t(outcome ? 'common.done' : 'common.cancel')}
        onPress={editor.closeSheet}
      />
    </>
  );

  return (
    <Sheet title={t('timing.optimize.title')} onClose={editor.closeSheet} footer={footer}>
      <View className="min-h-40 items-center justify-center gap-sm px-md">
        <Icon
          icon={outcome ? CircleCheck : Zap}
          tone={outcome?.after ? 'done' : 'primary'}
          size={32}
        />
        <Text
          aria-live="polite"
          variant={outcome?.after ? 'title' : 'heading'}
          className="text-center"
        >
          {outcome ? describeOutcome(outcome) : t('timing.optimize.searching')}
        </Text>
        {outcome ? (
          <Text tone="muted" className="text-center">
            {t(outcome.after ? 'timing.optimize.shorterHint' : 'timing.optimize.sameHint')}
          </Text>
        ) : (
          <View className="w-full py-md">
            <ProgressBar label={t('timing.optimize.searching')} share={share} />
          </View>
        )}
      </View>
    </Sheet>
  );
}

function describeOutcome({ before, after }: Outcome): string {
  if (!after) return t('timing.optimize.same');
  if (after.totalSec === before.totalSec) {
    const count = before.missedWaits.length - after.missedWaits.length;
    return t('timing.optimize.fewerMissed', { count });
  }
  return t('timing.optimize.shorter', {
    before: formatLength(before.totalSec),
    after: formatLength(after.totalSec),
  });
}
