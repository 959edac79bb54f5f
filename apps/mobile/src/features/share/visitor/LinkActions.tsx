import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../../account/use-user';
import { errorCodeOf } from '../../../api/api-error';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { describeFailure } from '../../../i18n/failures';
import { useRuntime } from '../../../runtime/use-runtime';
import { openSignIn } from '../../account/open-sign-in';
import { SaveCopyButton } from '../../sync/SaveCopyButton';
import { type ActiveLink, linkKey } from './WithLink';

export function LinkActions({ linkId, schedule, role }: ActiveLink): ReactNode {
  const { overlays, queries, sync } = useRuntime();
  const user = useUser();
  const join = useMutation({
    mutationFn: sync.join,
    onError(error) {
      if (errorCodeOf(error) === 'linkInactive') {
        void queries.invalidateQueries({ queryKey: linkKey(linkId) });
      } else overlays.showToast({ message: describeFailure(error) });
    },
  });
  const needsSignIn = !user && role === 'edit';

  function open(): void {
    if (user) join.mutate(linkId, { onSuccess: (id) => router.replace(`/schedule/${id}`) });
    else if (needsSignIn) openSignIn(`/s/${linkId}`);
    else router.navigate(`/s/${linkId}/read`);
  }

  return (
    <ActionBar>
      <SaveCopyButton schedule={schedule} />
      <Button
        size="large"
        label={t(needsSignIn ? 'share.landing.signIn' : 'share.landing.open')}
        busy={join.isPending}
        onPress={open}
        className="flex-1"
      />
    </ActionBar>
  );
}
