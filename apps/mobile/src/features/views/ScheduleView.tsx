import type { Run, Schedule } from '@meanwhile/core';
import ChartGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ComponentType, memo, type ReactNode, useDeferredValue } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { t } from '../../i18n';
import { GraphView } from './graph/GraphView';
import { Itinerary } from './itinerary/Itinerary';
import { ResourceView } from './resources/ResourceView';
import { Timeline } from './timeline/Timeline';
import type { ViewProps } from './timetable';
import { useTimetable } from './use-timetable';

export const VIEW_NAMES = ['timeline', 'itinerary', 'graph', 'resources'] as const;
export type ViewName = (typeof VIEW_NAMES)[number];

const VIEWS: Record<ViewName, ComponentType<ViewProps>> = {
  timeline: Timeline,
  itinerary: Itinerary,
  graph: GraphView,
  resources: ResourceView,
};

type Props = { view: ViewName; schedule: Schedule; run?: Run; onOpenStep: ViewProps['onOpenStep'] };

/** A tap or a keystroke is answered in the screen's own pane first, and then the view catches up. */
export function ScheduleView({ schedule, run, ...props }: Props): ReactNode {
  const shown = { schedule: useDeferredValue(schedule), run: useDeferredValue(run) };
  return <ViewOrReason {...props} {...shown} />;
}

const ViewOrReason = memo(function ViewOrReason(props: Props): ReactNode {
  const { view, schedule, run, onOpenStep } = props;
  const timetable = useTimetable(schedule, run);
  if (!timetable) {
    return (
      <EmptyState
        icon={Unlink}
        title={t('views.unplannable.title')}
        message={t('views.unplannable.message')}
      />
    );
  }
  if (timetable.slots.length === 0) {
    return (
      <EmptyState
        icon={ChartGantt}
        title={t('views.empty.title')}
        message={t('views.empty.message')}
      />
    );
  }
  const ChosenView = VIEWS[view];
  return <ChosenView timetable={timetable} onOpenStep={onOpenStep} />;
});
