import type { Collaborator, LinkRole, ShareLink } from '@meanwhile/contracts';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { t } from '../../../i18n';
import { describeFailure } from '../../../i18n/failures';
import { useRuntime } from '../../../runtime/use-runtime';
import { sharingKey } from './use-sharing';

export type SharingActions = {
  isCreating: boolean;
  /** Also copies the new link. */
  create: (role: LinkRole) => void;
  copy: (link: ShareLink) => Promise<void>;
  send: (link: ShareLink) => Promise<void>;
  askToRevoke: (link: ShareLink) => Promise<void>;
  askToRemove: (person: Pick<Collaborator, 'userId' | 'email'>) => Promise<void>;
};

export function useSharingActions(scheduleId: string): SharingActions {
  const { api, overlays, queries, services } = useRuntime();
  const report = (message: string): void => overlays.showToast({ message });
  const refresh = (): Promise<void> =>
    queries.invalidateQueries({ queryKey: sharingKey(scheduleId) });

  function explain(title: string, error: Error): void {
    void overlays.inform({ title, message: describeFailure(error) });
  }

  async function copy({ url }: ShareLink): Promise<void> {
    const isCopied = await setStringAsync(url).catch(() => false);
    report(t(isCopied ? 'share.links.copied' : 'share.links.copyFailed'));
  }

  const creation = useMutation({
    mutationFn: (role: LinkRole) => api.createLink(scheduleId, role),
    onSuccess: copy,
    onError: (error) => explain(t('share.create.failed'), error),
    onSettled: refresh,
  });
  const revocation = useMutation({
    mutationFn: api.revokeLink,
    onSuccess: () => report(t('share.revoke.done')),
    onError: (error) => explain(t('share.revoke.failed'), error),
    onSettled: refresh,
  });
  const removal = useMutation({
    mutationFn: (userId: string) => api.removeCollaborator(scheduleId, userId),
    onSuccess: (reply) => report(t('share.remove.done', { count: reply.revokedLinkIds.length })),
    onError: (error) => explain(t('share.remove.failed'), error),
    onSettled: refresh,
  });

  return {
    isCreating: creation.isPending,
    create: creation.mutate,
    copy,
    send: ({ url }) =>
      services.files.shareText(url).catch(() => report(t('share.links.sendFailed'))),
    async askToRevoke({ id }) {
      const confirmed = await overlays.confirm({
        title: t('share.revoke.title'),
        message: t('share.revoke.message'),
        confirmLabel: t('share.revoke.label'),
        destructive: true,
      });
      if (confirmed) revocation.mutate(id);
    },
    async askToRemove({ userId, email }) {
      const confirmed = await overlays.confirm({
        title: t('share.remove.title', { email }),
        message: t('share.remove.message'),
        confirmLabel: t('share.remove.label'),
        destructive: true,
      });
      if (confirmed) removal.mutate(userId);
    },
  };
}
