import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { ApiError } from '../../../api/api-error';
import { useRuntime } from '../../../runtime/use-runtime';
import type { ProviderName } from '../../../services/identities';
import { useEnterAccount } from '../use-enter-account';
import type { OnStep } from './sign-in-step';

export function useProviderSignIn(onStep: OnStep): UseMutationResult<void, Error, ProviderName> {
  const { api, services } = useRuntime();
  const enterAccount = useEnterAccount();

  async function signInWith(provider: ProviderName): Promise<void> {
    // The token carries only the hash, so whoever steals a token can't sign in with it.
    const nonce = randomUUID();
    const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    const proof = await services.identities[provider]?.identify(hashedNonce);
    if (!proof) return;

    const request = { ...proof, nonce };
    try {
      await enterAccount(await api.signInWithIdentity(provider, request));
    } catch (error) {
      const email = addressToConfirm(error);
      if (!email) throw error;
      await api.sendCode({ email });
      onStep({ kind: 'code', email, identity: { provider, request } });
    }
  }

  return useMutation({ mutationFn: signInWith });
}

function addressToConfirm(error: unknown): string | undefined {
  const needsCode = error instanceof ApiError && error.code === 'emailCodeNeeded';
  return needsCode ? error.reply?.email : undefined;
}
