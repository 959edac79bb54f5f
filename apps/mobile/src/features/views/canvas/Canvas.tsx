import { cx } from 'class-variance-authority';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { ViewCard } from '../ViewCard';
import { nextZoom } from './camera';
import type { Frame } from './use-frame';
import type { Viewport } from './use-viewport';

/** On a phone turned sideways, the footer floats in a corner and leaves its height to the drawing. */
const CRAMPED_HEIGHT = 480;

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

  const isCramped = useWindowDimensions().height < CRAMPED_HEIGHT;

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
        className="min-h-xs"
      >
        {header}
      </View>
      <View {...frame.viewProps} className="flex-1 overflow-hidden">
        {frame.isMeasured && (
          <GestureDetector gesture={viewport.gesture}>
            <Animated.View entering={FadeIn.duration(150)} style={{ flex: 1 }}>
              {children}
            </Animated.View>
          </GestureDetector>
        )}
      </View>
      <View
        className={cx(
          'flex-row items-center border-t border-line bg-panel pl-3 pr-xs',
          isCramped && 'absolute bottom-0 right-0 rounded-tl-card border-l'
        )}
      >
        {/* On a phone, a growing child would stretch the floating footer across the drawing. */}
        <View className={cx('shrink', !isCramped && 'grow')}>{footer}</View>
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
