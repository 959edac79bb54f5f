import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Coverable } from '../Coverable';
import { Dialog } from './Dialog';
import type { Overlays } from './overlay-store';
import { Toast } from './Toast';
import { useKeyboardHeight } from './use-keyboard-height';

type Props = { overlays: Overlays; children: ReactNode };

export function OverlayHost({ overlays, children }: Props): ReactNode {
  const { dialogs, toast } = useStore(overlays);
  const [dialog] = dialogs;
  const keyboardHeight = useKeyboardHeight();
  return (
    <View className="flex-1">
      <Coverable covered={dialog !== undefined} className="flex-1">
        {children}
        {toast && (
          <Toast toast={toast} keyboardHeight={keyboardHeight} onHide={overlays.hideToast} />
        )}
      </Coverable>
      {dialog && <Dialog {...dialog} />}
    </View>
  );
}
