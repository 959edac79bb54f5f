import { spacing, touchTargets } from '@meanwhile/design-tokens';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { Text } from '../Text';
import type { ToastContent } from './overlay-store';

const READING_MS = 4000;
const DECIDING_MS = 8000;
const ABOVE_ACTION_BAR = touchTargets.glove + spacing.lg;

type Props = { toast: ToastContent; keyboardHeight: number; onHide: () => void };

export function Toast({ toast, keyboardHeight, onHide }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, toast.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  function act(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View
      testID="toast"
      role="status"
      className="absolute min-h-glove w-11/12 max-w-dialog flex-row items-center self-center rounded-card border border-line bg-panel pr-xs shadow-lg"
      style={{
        bottom: keyboardHeight + insets.bottom + ABOVE_ACTION_BAR,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Text className="flex-1 px-md py-sm">{message}</Text>
      {action && <Button variant="plain" label={action.label} onPress={act} />}
    </View>
  );
}
