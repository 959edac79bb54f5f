import {
  AppleAuthenticationScope as Scope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import { CodedError } from 'expo-modules-core';
import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { createIdentities } from '.';
import { appleProvider } from './apple';
import { createGoogleProvider } from './google';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication/build/AppleAuthentication.types'),
  signInAsync: jest.fn(),
  formatFullName: jest.fn(),
}));

// The library's own JavaScript runs, over a stand-in for its native half.
jest.mock('react-native-nitro-modules', () => {
  const native = {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  };
  return { NitroModules: { createHybridObject: () => native }, getHostComponent: () => null };
});

describe('Google', () => {
  const native = NitroModules.createHybridObject('NitroGoogleSignin');
  const clientIds = { webClientId: 'web', iosClientId: 'ios' };
  const { identify } = createGoogleProvider(clientIds);

  beforeEach(() => {
    jest.clearAllMocks();
    native.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });
    native.signOut.mockResolvedValue(undefined);
  });

  test('gives its ID token', async () => {
    expect(await identify('hash')).toEqual({ idToken: 'jwt' });
  });

  test("is told each sign-in's nonce", async () => {
    await identify('first');
    await identify('second');

    expect(native.configure).toHaveBeenLastCalledWith({ ...clientIds, nonce: 'second' });
  });

  test('keeps no sign-in of its own on the device', async () => {
    await identify('hash');

    expect(native.signOut).toHaveBeenCalled();
  });

  test('gives nothing when the user cancels', async () => {
    native.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await identify('hash')).toBeUndefined();
  });

  test('fails on a device with no account', async () => {
    native.presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

    await expect(identify('hash')).rejects.toThrow('no Google account');
  });
});

describe('Apple', () => {
  const { identify } = appleProvider;

  beforeEach(() => {
    signInAsync.mockResolvedValue({
      identityToken: 'jwt',
      authorizationCode: 'code',
      fullName: {},
    });
  });

  test('is asked for the name and address, with the nonce', async () => {
    await identify('hash');

    const requestedScopes = [Scope.FULL_NAME, Scope.EMAIL];
    expect(signInAsync).toHaveBeenLastCalledWith({ requestedScopes, nonce: 'hash' });
  });

  test('gives its token, the name, and the code that lets the server revoke it', async () => {
    formatFullName.mockReturnValue('Head Cook');

    const proof = await identify('hash');

    expect(proof).toEqual({ idToken: 'jwt', authorizationCode: 'code', displayName: 'Head Cook' });
  });

  test('gives no name after the first sign-in', async () => {
    formatFullName.mockReturnValue('');

    expect((await identify('hash')).displayName).toBeUndefined();
  });

  test('gives nothing when the user cancels', async () => {
    signInAsync.mockRejectedValue(new CodedError('ERR_REQUEST_CANCELED', 'Cancelled'));

    expect(await identify('hash')).toBeUndefined();
  });

  test('passes any other failure on', async () => {
    signInAsync.mockRejectedValue(new CodedError('ERR_REQUEST_FAILED', 'Failed'));

    await expect(identify('hash')).rejects.toThrow('Failed');
  });
});

describe('a build', () => {
  const isIos = Platform.OS === 'ios';

  test('offers Apple on iOS only', () => {
    expect(Boolean(createIdentities({}).apple)).toBe(isIos);
  });

  test.each([
    [{}, false],
    [{ googleIosClientId: 'ios' }, false],
    [{ googleWebClientId: 'web' }, !isIos],
    [{ googleWebClientId: 'web', googleIosClientId: 'ios' }, true],
  ])('with %j offers Google: %s', (settings, isOffered) => {
    expect(Boolean(createIdentities(settings).google)).toBe(isOffered);
  });
});
