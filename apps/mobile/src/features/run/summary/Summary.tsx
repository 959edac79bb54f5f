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
import type { RunControls } from '../use-run-controls';
import { StepResult } from './StepResult';
import { Totals } from './Totals';
import { UndoEnding } from './UndoEnding';
import { useNewLengths } from './use-new-lengths';
import { UseTimesSheet } from './UseTimesSheet';

export function Summary({ run, controls }: { run: Run; controls: RunControls }): ReactNode {
  const [choosesTimes, setChoosesTimes] = useState(false);
  const newLengths = useNewLengths(run);
  const status = statusOf(run);
  const summary = runSummary(status);

  const heading = (
    <View className="gap-md pt-sm">
      <Totals status={status} summary={summary} />
      <UndoEnding run={run} onUndo={() => controls.undo(run)} />
      <SectionTitle>{t('run.summary.steps')}</SectionTitle>
    </View>
  );
  const sheet = choosesTimes && newLengths && (
    <UseTimesSheet {...newLengths} onClose={() => setChoosesTimes(false)} />
  );

  return (
    <Screen sheets={sheet}>
      <Header title={run.schedule.title} />
      <View className="w-full max-w-page flex-1 self-center">
        <FlashList
          data={summary.steps}
          keyExtractor={({ step }) => step.id}
          renderItem={({ item }) => <StepResult run={run} result={item} />}
          ListHeaderComponent={heading}
          contentContainerStyle={{ paddingHorizontal: spacing.md }}
        />
      </View>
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
