import type { ErrorReply } from '@meanwhile/contracts';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { Keyboard } from 'react-native';
import { useUser } from '../../account/use-user';
import { ApiError, errorCodeOf } from '../../api/api-error';
import { useIsOnline } from '../../api/online';
import { useRuntime } from '../../runtime/use-runtime';
import type { Draft } from '../../storage/records';
import { openSignIn } from '../account/open-sign-in';

export type RestingState =
  | 'ready'
  | 'signedOut'
  | 'offline'
  | 'notUnderstood'
  | 'dailyLimit'
  | 'failed';

type Generation = {
  state: RestingState | 'working';
  /** The server's own account of the last failure. */
  refusal?: ErrorReply;
  send: (prompt: string, startAt?: number) => void;
  /** Forgets the last request. If its reply is yet to come, it opens nothing. */
  reset: () => void;
};

export function useGeneration(onDraft: (draft: Draft) => void): Generation {
  const { api } = useRuntime();
  const user = useUser();
  const isOnline = useIsOnline();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: api.generate });

  function currentState(): Generation['state'] {
    if (isPending) return 'working';
    if (!isOnline) return 'offline';
    if (!user) return 'signedOut';
    const code = errorCodeOf(error);
    // With a user here again, a lapsed sign-in is already mended.
    if (!error || code === 'signInNeeded') return 'ready';
    return code === 'offline' || code === 'notUnderstood' || code === 'dailyLimit'
      ? code
      : 'failed';
  }

  function send(prompt: string, startAt?: number): void {
    Keyboard.dismiss();
    if (!user) return openSignIn('/create');
    const startTime = startAt === undefined ? undefined : format(startAt, 'HH:mm');
    mutate(
      { prompt, startTime },
      { onSuccess: ({ schedule, ...generated }) => onDraft({ schedule, generated }) }
    );
  }

  const refusal = error instanceof ApiError ? error.reply : undefined;
  return { state: currentState(), refusal, send, reset };
}
