import { createContext, use } from 'react';
import type { Runtime } from './create-runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('Screens must be rendered inside a RuntimeContext');
  return runtime;
}
