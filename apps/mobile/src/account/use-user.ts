import type { User } from '@meanwhile/contracts';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/use-runtime';

/** Who is signed in; nobody for a guest. */
export function useUser(): User | undefined {
  return useStore(useRuntime().account, ({ user }) => user);
}
