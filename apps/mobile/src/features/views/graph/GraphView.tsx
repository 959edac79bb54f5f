import { longestChain, timesByStepId } from '@meanwhile/core';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { useIsTablet } from '../../../theme/use-is-tablet';
import type { ViewProps } from '../timetable';
import { ViewCard } from '../ViewCard';
import { type DependenciesProps, DependencyList } from './DependencyList';
import { canDrawGraph } from './graph-layout';
import { GraphCanvas } from './GraphCanvas';

export function GraphView({ timetable, onOpenStep }: ViewProps): ReactNode {
  const isTablet = useIsTablet();
  const { isDrawable, ...graph } = useMemo(() => {
    const { schedule, slots } = timetable;
    return {
      slots: timesByStepId(slots),
      chain: longestChain(schedule, slots),
      isDrawable: canDrawGraph(schedule.steps),
    };
  }, [timetable]);
  const props = { timetable, onOpenStep, ...graph };

  if (!isTablet) return <DependencyList {...props} />;
  if (!isDrawable) {
    return (
      <>
        <View className="px-md pb-sm">
          <Notice message={t('views.graph.tooTangled')} />
        </View>
        <DependencyList {...props} />
      </>
    );
  }
  return <GraphAfterSpinner {...props} />;
}

/** A large graph is slow to lay out, so the tap that opens it is answered first. */
function GraphAfterSpinner(props: DependenciesProps): ReactNode {
  const hasOpened = useDeferredValue(true, false);
  if (hasOpened) return <GraphCanvas {...props} />;
  return (
    <ViewCard>
      <Loading />
    </ViewCard>
  );
}
