import { useWindowDimensions } from 'react-native';

const LEAST_COLUMN_WIDTH = 380;

/** How many cards of a list fit side by side, at the user's text size. */
export function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(width / (LEAST_COLUMN_WIDTH * fontScale)));
}
