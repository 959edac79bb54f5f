import { type Run, runSummary } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { goBack } from '../../../components/go-back';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { t } from '../../../i18n';
import { statusOf } from '../../../runtime/runs';
import { ViewPanes } from '../../views/ViewPanes';
import { useStepSheet } from '../cards/use-step-sheet';
import type { RunControls } from '../use-run-controls';
import { StepResult } from './StepResult';
import { Totals } from './Totals';
import { UndoEnding } from './UndoEnding';
import { useNewLengths } from './use-new-lengths';
import { UseTimesSheet } from './UseTimesSheet';

export function Summary({ run, controls }: { run: Run; controls: RunControls }): ReactNode {
  const [choosesTimes, setChoosesTimes] = useState(false);
  const { stepSheet, openStep } = useStepSheet(run, controls);
  const newLengths = useNewLengths(run);
  const status = statusOf(run);
  const summary = runSummary(status);

  const heading = (
    <View className="gap-md">
      <Totals status={status} summary={summary} />
      <UndoEnding run={run} onUndo={() => controls.undo(run)} />
      <SectionTitle>{t('run.summary.steps')}</SectionTitle>
    </View>
  );
  const sheets = (
    <>
      {choosesTimes && newLengths && (
        <UseTimesSheet {...newLengths} onClose={() => setChoosesTimes(false)} />
      )}
      {stepSheet}
    </>
  );

  return (
    <Screen sheets={sheets}>
      <Header title={run.schedule.title} />
      <ViewPanes
        label={t('run.summary.tab')}
        schedule={run.schedule}
        run={run}
        onOpenStep={openStep}
      >
        <FlashList
          data={summary.steps}
          keyExtractor={({ step }) => step.id}
          renderItem={({ item }) => <StepResult run={run} result={item} />}
          ListHeaderComponent={heading}
          contentContainerStyle={{ paddingHorizontal: spacing.md }}
        />
      </ViewPanes>
      <ActionBar>
        {newLengths && (
          <Button
            size="large"
            variant="secondary"
            label={t('run.useTimes.label')}
            onPress={() => setChoosesTimes(true)}
            className="shrink grow"
          />
        )}
        <Button
          size="large"
          label={t('common.close')}
          onPress={controls.guarded(goBack)}
          className="grow"
        />
      </ActionBar>
    </Screen>
  );
}
