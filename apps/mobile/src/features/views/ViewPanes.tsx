import type { Run, Schedule } from '@meanwhile/core';
import { cx } from 'class-variance-authority';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Coverable } from '../../components/Coverable';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { useIsTablet } from '../../theme/use-is-tablet';
import { ScheduleView, VIEW_NAMES, type ViewName } from './ScheduleView';

/** Below this, two panes side by side would each be narrower than a phone. */
const SIDE_BY_SIDE_WIDTH = 740;

const VIEW_OPTIONS = VIEW_NAMES.map((value) => ({ value, label: t(`views.name.${value}`) }));

const LAYOUTS = {
  oneAtATime: { both: '', own: 'flex-1', view: 'absolute inset-0' },
  stacked: { both: 'flex-col-reverse', own: 'flex-1', view: 'flex-1' },
  sideBySide: { both: 'flex-row', own: 'w-[45%] max-w-[440px]', view: '-ml-md flex-1' },
};

type Props = {
  /** What the segmented control calls the screen's own content. */
  label: string;
  schedule: Schedule;
  run?: Run;
  onOpenStep: (stepId: string) => void;
  children: ReactNode;
};

/** A screen's own content and the four views: one at a time on a phone, together on a tablet. */
export function ViewPanes({ label, schedule, run, onOpenStep, children }: Props): ReactNode {
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const [chosen, setChosen] = useState<ViewName | 'own'>('own');
  const [isExpanded, setIsExpanded] = useState(false);

  const view = chosen === 'own' ? 'timeline' : chosen;
  const coversOwn = isTablet ? isExpanded : chosen !== 'own';
  const tabletLayout = width < SIDE_BY_SIDE_WIDTH ? LAYOUTS.stacked : LAYOUTS.sideBySide;
  const layout = isTablet && !isExpanded ? tabletLayout : LAYOUTS.oneAtATime;

  function choose(choice: typeof chosen): void {
    Keyboard.dismiss();
    setChosen(choice);
  }

  return (
    <View className="flex-1">
      {!isTablet && (
        <View className="px-md pb-sm">
          <SegmentedControl
            options={[{ value: 'own', label }, ...VIEW_OPTIONS]}
            value={chosen}
            onChange={choose}
          />
        </View>
      )}
      <View className={cx('flex-1', layout.both)}>
        {/* It stays mounted under a view, so that it keeps its place in a long list. */}
        <Coverable
          covered={coversOwn}
          className={cx(layout.own, coversOwn && 'pointer-events-none opacity-0')}
        >
          {children}
        </Coverable>
        {(isTablet || coversOwn) && (
          <View className={layout.view}>
            {isTablet && (
              <View className="flex-row items-center gap-sm px-md pb-sm">
                <View className="flex-1">
                  <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={choose} />
                </View>
                <IconButton
                  icon={isExpanded ? Minimize : Maximize}
                  label={t(isExpanded ? 'views.collapse' : 'views.expand')}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              </View>
            )}
            <ScheduleView view={view} schedule={schedule} run={run} onOpenStep={onOpenStep} />
          </View>
        )}
      </View>
    </View>
  );
}
