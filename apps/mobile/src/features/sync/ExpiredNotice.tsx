import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

/** Says why the Library has emptied, after the server has ended a sign-in. */
export function ExpiredNotice(): ReactNode {
  const { account } = useRuntime();
  const email = useStore(account, ({ expired }) => expired?.email);

  if (email === undefined) return null;
  return (
    <Notice title={t('sync.expired.title')} message={t('sync.expired.message', { email })}>
      <Button label={t('account.signIn')} onPress={() => router.navigate('/sign-in')} />
      <Button variant="plain" label={t('sync.expired.dismiss')} onPress={account.dismissExpiry} />
    </Notice>
  );
}
