import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../runtime/use-runtime';

/** Has a code mailed to the address that it is called with. */
export function useSendCode(
  onSent: (email: string) => void
): UseMutationResult<void, Error, string> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (email) => api.sendCode({ email }),
    onSuccess: (_, email) => onSent(email),
  });
}
