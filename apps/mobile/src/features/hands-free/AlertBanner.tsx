import { spacing } from '@meanwhile/design-tokens';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { describeAlert } from '../../alerts/wording';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useRuntime } from '../../runtime/use-runtime';

const SHOWN_MS = 5000;

/** An alert that comes while the app is open, over any screen. A tap opens its run. */
export function AlertBanner(): ReactNode {
  const { banner } = useRuntime().handsFree;
  const alert = useStore(banner, (state) => state.alert);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!alert) return undefined;
    AccessibilityInfo.announceForAccessibility(describeAlert(alert).title);
    const timer = setTimeout(banner.hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert, banner]);

  function open(runId: string): void {
    banner.hide();
    router.navigate(`/run/${runId}`);
  }

  if (!alert) return null;
  const { title, body } = describeAlert(alert);
  return (
    <View
      className="absolute w-11/12 max-w-dialog self-center rounded-card border border-attention bg-panel shadow-lg"
      style={{ top: insets.top + spacing.xs }}
    >
      <Pressable
        role="link"
        onPress={() => open(alert.runId)}
        className="min-h-glove flex-row items-center gap-3 px-md py-xs active:opacity-70"
      >
        <Icon icon={BellRing} tone="attention" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {body.replaceAll('\n', ' · ')}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
