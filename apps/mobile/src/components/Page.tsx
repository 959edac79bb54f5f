import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A screen's scrolling content, in a column that stays readable on a tablet. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-page grow gap-lg self-center p-md"
    >
      {children}
    </ScrollView>
  );
}
