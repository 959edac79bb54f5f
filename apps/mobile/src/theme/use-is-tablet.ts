import { useWindowDimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;

/** By the window's shorter side: a phone turned sideways, or a narrow split view, is a phone. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_SHORT_SIDE;
}
