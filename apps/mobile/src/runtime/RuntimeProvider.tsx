import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Runtime } from './create-runtime';
import { RuntimeContext } from './use-runtime';

type Props = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: Props): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
