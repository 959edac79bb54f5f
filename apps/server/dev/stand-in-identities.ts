import type { IdentityProvider, IdentityProviders } from '../src/auth/identity/provider';
import { Refusal } from '../src/http/refusal';

function accepting(token: string, name: string): IdentityProvider {
  return {
    async identify(idToken) {
      if (idToken !== token) throw new Refusal('badIdentityToken', `Send the token "${token}".`);
      return { subject: token, email: `${token}@example.com`, vouchesForEmail: true, name };
    },
  };
}

export const standInIdentities: IdentityProviders = {
  google: accepting('dev-google', 'Google test user'),
  apple: accepting('dev-apple', 'Apple test user'),
};
