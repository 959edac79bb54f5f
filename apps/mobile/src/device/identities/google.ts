import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin';
import { GoogleButton } from '../../components/GoogleButton';
import type { IdentityProvider } from '../../services/identities';

type ClientIds = { webClientId: string; iosClientId?: string };

export function createGoogleProvider(clientIds: ClientIds): IdentityProvider {
  return {
    Button: GoogleButton,
    async identify(hashedNonce) {
      // The library takes a nonce only here, and each sign-in has its own.
      GoogleOneTapSignIn.configure({ ...clientIds, nonce: hashedNonce });
      await GoogleOneTapSignIn.checkPlayServices();
      // Not `signIn`, which on iOS hands back an earlier token with its earlier nonce.
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return undefined;
      if (!response.data) throw new Error('The device has no Google account');
      // The library would otherwise keep Google's tokens on the device, past our own sign-out.
      await GoogleOneTapSignIn.signOut().catch(() => undefined);
      return { idToken: response.data.idToken };
    },
  };
}
