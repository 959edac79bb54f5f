import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../runtime/use-runtime';
import { useItem } from '../../storage/use-collection';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { LiveRun } from './live/LiveRun';
import { Summary } from './summary/Summary';
import { useRunControls } from './use-run-controls';

export function RunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useItem(useRuntime().local.runs, id);
  const controls = useRunControls(id);
  const isFocused = useIsFocused();

  // A run that was called off is already gone while its screen slides away.
  if (!saved) return isFocused ? <NotFoundScreen /> : <Screen>{null}</Screen>;
  if (saved.outcome) return <Summary run={saved.run} controls={controls} />;
  return <LiveRun run={saved.run} controls={controls} />;
}
