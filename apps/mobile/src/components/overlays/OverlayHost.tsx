import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Dialog } from './Dialog';
import type { Overlays } from './overlay-store';
import { Toast } from './Toast';

type Props = { overlays: Overlays; children: ReactNode };

export function OverlayHost({ overlays, children }: Props): ReactNode {
  const { dialogs, toast } = useStore(overlays);
  const [dialog] = dialogs;
  return (
    <View className="flex-1">
      <View aria-hidden={dialog !== undefined} className="flex-1">
        {children}
        {toast && <Toast toast={toast} onHide={overlays.hideToast} />}
      </View>
      {dialog && <Dialog {...dialog} />}
    </View>
  );
}
