import { GoogleButton } from '../src/components/GoogleButton';
import type { Identities } from '../src/services/identities';
import { StandInAppleButton } from './StandInAppleButton';

/** Each signs in at once, with a token that only the development server accepts. */
export const standInIdentities: Required<Identities> = {
  google: { Button: GoogleButton, identify: async () => ({ idToken: 'dev-google' }) },
  apple: { Button: StandInAppleButton, identify: async () => ({ idToken: 'dev-apple' }) },
};
