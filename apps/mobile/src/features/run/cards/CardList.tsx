import type { Run } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../../components/SectionTitle';
import { t } from '../../../i18n';
import { statusOf } from '../../../runtime/runs';
import { MissedWaits } from '../MissedWaits';
import type { RunControls } from '../use-run-controls';
import { ActiveCard } from './ActiveCard';
import { type CardRow, cardRows } from './card-rows';
import { LullCard } from './LullCard';
import { TopCard } from './TopCard';
import { UpNextCard } from './UpNextCard';

const STEP_CARDS = { top: TopCard, active: ActiveCard, upNext: UpNextCard };

type Props = {
  run: Run;
  controls: RunControls;
  onOpenStep: (stepId: string) => void;
  /** What scrolls above the cards. */
  children: ReactNode;
};

export function CardList({ run, controls, onOpenStep, children }: Props): ReactNode {
  function draw(row: CardRow): ReactNode {
    if (row.kind === 'lull') {
      return (
        <LullCard status={statusOf(run)} untilAt={row.untilAt} onStartNow={controls.startNow} />
      );
    }
    if (row.kind === 'missed') return <MissedWaits schedule={run.schedule} waits={row.waits} />;
    if (row.kind === 'heading') {
      return (
        <View className="pt-sm">
          <SectionTitle>{t(`run.section.${row.key}`)}</SectionTitle>
        </View>
      );
    }
    const StepCard = STEP_CARDS[row.kind];
    const open = controls.guarded(() => onOpenStep(row.stepStatus.stepId));
    return <StepCard run={run} stepStatus={row.stepStatus} controls={controls} onOpen={open} />;
  }

  return (
    <FlashList
      data={cardRows(run)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <View className="pb-sm">{draw(item)}</View>}
      ListHeaderComponent={<View>{children}</View>}
      // Otherwise the list would follow a card as it moves to another section.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.md }}
    />
  );
}
