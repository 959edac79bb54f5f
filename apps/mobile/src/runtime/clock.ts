import { MINUTE_SEC, SECOND_MS } from '@meanwhile/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function msToNextSecond(): number {
  return SECOND_MS - (Date.now() % SECOND_MS);
}

// One timer for every clock on screen, so that they all change in the same frame.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function tick(): void {
  clearTimeout(timer);
  if (listeners.size === 0) return;
  timer = setTimeout(tick, msToNextSecond());
  for (const listener of listeners) listener();
}

AppState.addEventListener('change', tick);

/** Calls back on every second, and on return to the app. Returns the way to stop. */
export function onEverySecond(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) tick();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

function useTimeFlooredTo(unitMs: number): number {
  return useSyncExternalStore(onEverySecond, () => Math.floor(Date.now() / unitMs) * unitMs);
}

/** The start of this second. It redraws its component every second, so keep that one small. */
export function useSecond(): number {
  return useTimeFlooredTo(SECOND_MS);
}

/** The start of this minute. */
export function useMinute(): number {
  return useTimeFlooredTo(MINUTE_SEC * SECOND_MS);
}
