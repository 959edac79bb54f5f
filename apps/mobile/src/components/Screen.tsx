import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/use-theme';
import { Coverable } from './Coverable';

/** A sheet calls this as it opens, and what it returns as it closes. */
export const CoverScreenContext = createContext((): (() => void) => {
  throw new Error("A sheet belongs in its Screen's `sheets`");
});

type Props = {
  children: ReactNode;
  /** Any open sheets. They cover the whole screen, so they can't sit among its content. */
  sheets?: ReactNode;
};

/** The ground of every screen: clear of the notch, the home bar and the keyboard. */
export function Screen({ children, sheets }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [openSheets, setOpenSheets] = useState(0);
  const cover = useCallback(() => {
    setOpenSheets((count) => count + 1);
    return (): void => setOpenSheets((count) => count - 1);
  }, []);

  return (
    <LinearGradient colors={[colors.groundTop, colors.groundBottom]} style={{ flex: 1 }}>
      {/* The keyboard covers the home bar, so the room kept for that isn't needed twice. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1">
          <Coverable
            covered={openSheets > 0}
            className="flex-1"
            style={{
              paddingTop: insets.top,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}
          >
            {children}
          </Coverable>
          <CoverScreenContext value={cover}>{sheets}</CoverScreenContext>
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
