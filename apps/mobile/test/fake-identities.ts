import { standInIdentities } from '../dev/stand-in-identities';
import type { IdentityProvider } from '../src/services/identities';

const watched = (provider: IdentityProvider) => ({
  ...provider,
  identify: jest.fn(provider.identify),
});

export const createFakeIdentities = () => ({
  google: watched(standInIdentities.google),
  apple: watched(standInIdentities.apple),
});
