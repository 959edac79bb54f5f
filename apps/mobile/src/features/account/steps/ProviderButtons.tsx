import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ApiError } from '../../../api/api-error';
import { FailureNotice } from '../../../components/FailureNotice';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import type { ProviderName } from '../../../services/identities';
import { useTheme } from '../../../theme/use-theme';
import type { OnStep } from './sign-in-step';
import { useProviderSignIn } from './use-provider-sign-in';

const PROVIDERS: ProviderName[] = ['apple', 'google'];

/** A button for each provider that both this build and the server are set up for. */
export function ProviderButtons({ onStep }: { onStep: OnStep }): ReactNode {
  const { api, services } = useRuntime();
  const onServer = useQuery({ queryKey: ['providers'], queryFn: api.readProviders });
  const signIn = useProviderSignIn(onStep);

  const offered = PROVIDERS.flatMap((name) => {
    const provider = services.identities[name];
    return provider && (onServer.isPending || onServer.data?.[name]) ? { name, ...provider } : [];
  });
  if (offered.length === 0) return null;

  function start(name: ProviderName): void {
    if (!signIn.isPending) signIn.mutate(name);
  }

  return (
    <View className="-mb-sm gap-3">
      {offered.map(({ name, Button }) =>
        onServer.isPending ? (
          // Keeps the button's place, so that the form doesn't jump when the server replies.
          <View key={name} className="h-touch rounded-full bg-well" />
        ) : (
          <Button key={name} onPress={() => start(name)} />
        )
      )}
      {signIn.isError && <Refusal error={signIn.error} name={signIn.variables} />}
      <Divider busy={signIn.isPending} />
    </View>
  );
}

function Refusal({ error, name }: { error: Error; name: ProviderName }): ReactNode {
  if (error instanceof ApiError) return <FailureNotice error={error} />;
  const provider = t(`account.provider.${name}`);
  return <Notice tone="danger" message={t('account.providerFailed', { provider })} />;
}

function Divider({ busy }: { busy: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-sm">
      <View className="h-px flex-1 bg-line" />
      {busy && <ActivityIndicator color={colors.primary} />}
      <Text aria-live="polite" variant="detail" tone="muted">
        {t(busy ? 'account.signingIn' : 'account.or')}
      </Text>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}
