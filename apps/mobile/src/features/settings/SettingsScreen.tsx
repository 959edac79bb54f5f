import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useUser } from '../../account/use-user';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { HandsFreeSettings } from '../hands-free/HandsFreeSettings';
import { AboutGroup } from './AboutGroup';
import { AccountGroup } from './AccountGroup';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LeavingGroup } from './LeavingGroup';
import { PasswordSheet } from './PasswordSheet';
import { SignInInvitation } from './SignInInvitation';

// A sheet holds its own address, because what it does signs the user out before it closes.
type OpenSheet = { kind: 'password' | 'delete'; email: string };

export function SettingsScreen(): ReactNode {
  const email = useUser()?.email;
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const showSignIn = (): void => router.replace('/sign-in');

  const sheets = (
    <>
      {sheet?.kind === 'password' && <PasswordSheet email={sheet.email} onClose={close} />}
      {sheet?.kind === 'delete' && (
        <DeleteAccountSheet email={sheet.email} onDeleted={showSignIn} onClose={close} />
      )}
    </>
  );
  return (
    <Screen sheets={sheets}>
      <Header title={t('settings.title')} />
      <Page>
        {email === undefined ? (
          <SignInInvitation />
        ) : (
          <AccountGroup email={email} onSetPassword={() => setSheet({ kind: 'password', email })} />
        )}
        <HandsFreeSettings />
        <AboutGroup />
        {email !== undefined && (
          <LeavingGroup
            onSignedOut={showSignIn}
            onDelete={() => setSheet({ kind: 'delete', email })}
          />
        )}
      </Page>
    </Screen>
  );
}
