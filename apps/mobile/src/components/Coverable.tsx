import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * What a sheet or a dialog may cover, hidden from screen readers for as long as it is covered.
 * A collapsable view would exist on the phone only while hidden, and each change would detach all
 * that it holds: fields would lose their focus, and Android would rebuild the stack of screens.
 */
export function Coverable({ covered, ...props }: ViewProps & { covered: boolean }): ReactNode {
  return <View aria-hidden={covered} collapsable={false} {...props} />;
}
