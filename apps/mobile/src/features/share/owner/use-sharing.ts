import type { SharingReply } from '@meanwhile/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../../runtime/use-runtime';

const REFRESH_MS = 10_000;

export const sharingKey = (scheduleId: string): string[] => ['sharing', scheduleId];

/** A schedule's links and collaborators. Its unsynced edits go up first, so a link shows them. */
export function useSharing(scheduleId: string): UseQueryResult<SharingReply> {
  const { api, local, sync } = useRuntime();
  return useQuery({
    queryKey: sharingKey(scheduleId),
    async queryFn() {
      if (local.schedules.get(scheduleId)?.queued) await sync.now('schedules');
      return api.readSharing(scheduleId);
    },
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}
