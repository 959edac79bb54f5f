import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/use-runtime';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Keeps the splash screen up until the fonts and the stored data are in. */
export function useLaunch(): boolean {
  const { loaded } = useRuntime();
  const [dataLoaded, setDataLoaded] = useState(false);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const launched = dataLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void loaded.then(() => setDataLoaded(true));
  }, [loaded]);

  useEffect(() => {
    if (launched) hideSplash();
  }, [launched]);

  return launched;
}
