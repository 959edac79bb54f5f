import type { Run } from '@meanwhile/core';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { statusOf } from '../../../runtime/runs';
import { useIsTablet } from '../../../theme/use-is-tablet';
import { AlertsNotice } from '../../hands-free/AlertsNotice';
import { useAskForAlerts } from '../../hands-free/use-ask-for-alerts';
import { ViewPanes } from '../../views/ViewPanes';
import { HeardBanner } from '../../voice/HeardBanner';
import { useMicOnlyInView } from '../../voice/use-mic-only-in-view';
import { CardList } from '../cards/CardList';
import { useStepSheet } from '../cards/use-step-sheet';
import type { RunControls } from '../use-run-controls';
import { RunBar } from './RunBar';
import { RunClocks } from './RunClocks';

/** On a shorter screen, or with larger text, the clocks scroll away to leave room for the cards. */
const HEIGHT_TO_PIN_CLOCKS = 600;

export function LiveRun({ run, controls }: { run: Run; controls: RunControls }): ReactNode {
  const { stepSheet, openStep } = useStepSheet(run, controls);
  const [showsNotes, setShowsNotes] = useState(false);
  const { width, height, fontScale } = useWindowDimensions();
  const isSideways = !useIsTablet() && width > height;
  useAskForAlerts();
  useMicOnlyInView();

  const status = statusOf(run);
  const hasBegun = status.state !== 'scheduled';
  const pinsClocks = isSideways || height / fontScale >= HEIGHT_TO_PIN_CLOCKS;
  const clocks = <RunClocks status={status} />;
  const bar = (
    <View>
      <HeardBanner run={run} />
      <RunBar run={run} controls={controls} onOpenNotes={() => setShowsNotes(true)} />
    </View>
  );

  const sheets = (
    <>
      {stepSheet}
      {showsNotes && (
        <Sheet title={t('run.notes')} onClose={() => setShowsNotes(false)}>
          <Text>{run.schedule.notes}</Text>
        </Sheet>
      )}
    </>
  );

  return (
    <Screen sheets={sheets}>
      {hasBegun && <StayAwake />}
      <Header title={run.schedule.title}>
        {hasBegun && (
          <Button variant="secondary" label={t('run.action.end')} onPress={controls.end} />
        )}
      </Header>
      <View className={isSideways ? 'flex-1 flex-row' : 'flex-1'}>
        <View className={isSideways ? 'w-[45%] justify-between' : ''}>
          {pinsClocks && <View className="px-md">{clocks}</View>}
          {isSideways && bar}
        </View>
        <ViewPanes label={t('run.tab')} schedule={run.schedule} run={run} onOpenStep={openStep}>
          <CardList run={run} controls={controls} onOpenStep={openStep}>
            {!pinsClocks && clocks}
            <AlertsNotice />
          </CardList>
        </ViewPanes>
      </View>
      {!isSideways && bar}
    </Screen>
  );
}

function StayAwake(): ReactNode {
  // Android refuses to release the screen once the activity is gone, by when it needs no releasing.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
