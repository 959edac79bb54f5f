import { cx } from 'class-variance-authority';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { ViewCard } from '../ViewCard';
import { nextZoom } from './camera';
import type { Frame } from './use-frame';
import type { Viewport } from './use-viewport';

const PAGE_TURNS = [
  { name: 'down', x: 0, y: 1 },
  { name: 'up', x: 0, y: -1 },
  { name: 'right', x: 1, y: 0 },
  { name: 'left', x: -1, y: 0 },
] as const;

const PAGE_ACTIONS = PAGE_TURNS.map(({ name }) => ({ name, label: t(`views.canvas.${name}`) }));

type Props = {
  /** What screen readers call the whole drawing. */
  summary: string;
  frame: Frame;
  viewport: Viewport;
  header?: ReactNode;
  /** Stands beside the zoom buttons: a key, or what is selected. */
  footer: ReactNode;
  children: ReactNode;
};

/** The card round a drawing. Buttons and screen-reader actions do all that its gestures do. */
export function Canvas({ summary, frame, viewport, header, footer, children }: Props): ReactNode {
  const { stage, zoom, zoomTo } = viewport;

  function turnPage({ nativeEvent }: AccessibilityActionEvent): void {
    const turn = PAGE_TURNS.find(({ name }) => name === nativeEvent.actionName);
    if (turn) viewport.turnPage(turn);
  }

  return (
    <ViewCard>
      <View
        accessible
        role="img"
        aria-label={summary}
        accessibilityActions={PAGE_ACTIONS}
        onAccessibilityAction={turnPage}
        className={cx('min-h-xs', !frame.isMeasured && 'opacity-0')}
      >
        {header}
      </View>
      <GestureDetector gesture={viewport.gesture}>
        <View
          collapsable={false}
          onLayout={frame.onLayout}
          className={cx('flex-1 overflow-hidden', !frame.isMeasured && 'opacity-0')}
        >
          {children}
        </View>
      </GestureDetector>
      <View className="flex-row items-center border-t border-line pl-3 pr-xs">
        <View className="flex-1">{footer}</View>
        <IconButton
          variant="plain"
          icon={ZoomOut}
          label={t('views.canvas.zoomOut')}
          disabled={zoom <= stage.minZoom}
          onPress={() => zoomTo(nextZoom(stage, zoom, 'out'))}
        />
        <IconButton
          variant="plain"
          icon={ZoomIn}
          label={t('views.canvas.zoomIn')}
          disabled={zoom >= stage.maxZoom}
          onPress={() => zoomTo(nextZoom(stage, zoom, 'in'))}
        />
        <IconButton
          variant="plain"
          icon={Scan}
          label={t('views.canvas.fit')}
          disabled={zoom <= stage.minZoom}
          onPress={() => zoomTo(stage.minZoom)}
        />
      </View>
    </ViewCard>
  );
}
