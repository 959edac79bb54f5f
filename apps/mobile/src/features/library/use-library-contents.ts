import type { Run } from '@meanwhile/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { Runtime } from '../../runtime/create-runtime';
import { useRuntime } from '../../runtime/use-runtime';
import { type Entry, listEntries } from './entries';

type Contents = { entries: Entry[]; liveRuns: Run[] };

function readContents({ local, runs }: Runtime): Contents {
  return { entries: listEntries(local), liveRuns: runs.live() };
}

/** Follows the stored data only while the Library is in front, so typing elsewhere sorts nothing. */
export function useLibraryContents(): Contents {
  const runtime = useRuntime();
  const [contents, setContents] = useState(() => readContents(runtime));

  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => setContents(readContents(runtime));
      const { schedules, drafts, runs } = runtime.local;
      const stops = [schedules, drafts, runs].map((collection) => collection.subscribe(refresh));
      refresh();
      return () => stops.forEach((stop) => stop());
    }, [runtime])
  );

  return contents;
}
