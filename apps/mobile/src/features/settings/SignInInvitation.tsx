import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { openSignIn } from '../account/open-sign-in';

export function SignInInvitation(): ReactNode {
  return (
    <Card className="gap-xs p-md">
      <Text variant="strong">{t('settings.guest.title')}</Text>
      <Text variant="detail" tone="muted">
        {t('settings.guest.message')}
      </Text>
      <Button label={t('account.signIn')} onPress={() => openSignIn('/')} className="mt-3" />
    </Card>
  );
}
