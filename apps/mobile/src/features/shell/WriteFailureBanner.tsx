import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

/** Stays under every screen for as long as some change is in memory only. */
export function WriteFailureBanner(): ReactNode {
  const { disk } = useRuntime();
  const insets = useSafeAreaInsets();
  const writeFailed = useStore(disk, (faults) => faults.writeFailed);

  if (!writeFailed) return null;
  return (
    <View className="bg-panel" style={{ paddingBottom: insets.bottom }}>
      <View className="p-sm">
        <Notice tone="danger" message={t('common.writeFailed')}>
          <Button variant="secondary" label={t('common.retry')} onPress={() => void disk.flush()} />
        </Notice>
      </View>
    </View>
  );
}
