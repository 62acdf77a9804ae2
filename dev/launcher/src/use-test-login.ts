import { type UseMutateFunction, useMutation } from '@tanstack/react-query';
import { toast } from 'sonner';
import { callDevRoute } from './dev-routes';

type Tokens = Record<'sessionToken' | 'refreshToken', string>;

/** Signs in by login key. A resident's login returns tokens; a staff login sets the cookie. */
export function useTestLogin(): UseMutateFunction<Tokens, Error, string> {
  return useMutation({
    mutationFn: (loginKey: string) => callDevRoute<Tokens>('POST', `/logins/${loginKey}`),
    onError: () =>
      toast.error(
        'That account could not sign in. If it was deleted, drop the dev database and start again.',
      ),
  }).mutate;
}
