import { t } from '../../i18n';
import type { Runtime } from '../../runtime/create-runtime';
import { useRuntime } from '../../runtime/use-runtime';
import { needsUpload } from '../../sync/sync-runs';

/** Asks, naming what only this device has, then signs out and wipes. Resolves to whether it did. */
export function useSignOut(): () => Promise<boolean> {
  const runtime = useRuntime();
  const { account, overlays, sync } = runtime;

  return async () => {
    if (describeLosses(runtime).length > 0) await sync.now('schedules');
    const losses = describeLosses(runtime);
    const confirmed = await overlays.confirm({
      title: t('sync.signOut.title'),
      message: losses.join('\n') || t('sync.signOut.allSynced'),
      confirmLabel: t('sync.signOut.label'),
      destructive: losses.length > 0,
    });
    if (confirmed) await account.signOut();
    return confirmed;
  };
}

function describeLosses({ local, runs }: Runtime): string[] {
  const edited = [...local.drafts.all(), ...local.schedules.all().filter(({ queued }) => queued)];
  const counts = [
    ['schedules', new Set(edited.map(({ schedule }) => schedule.id)).size],
    ['liveRuns', runs.live().length],
    ['pastRuns', local.runs.all().filter(needsUpload).length],
    ['removals', local.removals.all().length],
  ] as const;
  return counts.flatMap(([kind, count]) => (count > 0 ? t(`sync.signOut.${kind}`, { count }) : []));
}
