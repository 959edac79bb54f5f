import { router } from 'expo-router';

/** Opens Sign-in, which comes back to the screen at `next`. */
export function openSignIn(next: string): void {
  router.navigate({ pathname: '/sign-in', params: { next } });
}
