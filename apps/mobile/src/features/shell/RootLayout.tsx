import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from '../../components/overlays/OverlayHost';
import { useRuntime } from '../../runtime/use-runtime';
import { useTheme } from '../../theme/use-theme';
import { AlertBanner } from '../hands-free/AlertBanner';
import { useOpenTappedRun } from '../hands-free/use-open-tapped-run';
import { CrashedScreen } from './CrashedScreen';
import { useLaunch } from './use-launch';
import { WriteFailureBanner } from './WriteFailureBanner';

// From iOS 26 a swipe anywhere would go back, and panning a timeline is such a swipe.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactNode {
  const { overlays } = useRuntime();
  const { colors, scheme } = useTheme();
  const launched = useLaunch();
  useOpenTappedRun(launched);

  useEffect(() => {
    void setBackgroundColorAsync(colors.groundTop);
  }, [colors]);

  if (!launched) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
        <StatusBar style="auto" />
        <OverlayHost overlays={overlays}>
          <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashedScreen} />
          <WriteFailureBanner />
          <AlertBanner />
        </OverlayHost>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
