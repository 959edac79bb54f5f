import type { SignInReply } from '@meanwhile/contracts';
import { useRuntime } from '../../runtime/use-runtime';

/** How every way of signing in ends. */
export function useEnterAccount(): (reply: SignInReply) => Promise<void> {
  const { account, welcome } = useRuntime();
  return async (reply) => {
    await account.signIn(reply);
    await welcome.change({ seen: true });
  };
}
