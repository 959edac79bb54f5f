import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests({
  environment: { APPLE_TEAM_ID: 'TEAM', ANDROID_CERT_FINGERPRINTS: 'aa:bb, CC:DD' },
});

test('iOS is told that shared links open the app', async () => {
  const { body } = await server.guest.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['TEAM.app.meanwhile.mobile'], components: [{ '/': '/s/*' }] },
  ]);
});

test('Android is told which signed app may open links', async () => {
  const { body } = await server.guest.get('/.well-known/assetlinks.json');

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.meanwhile.mobile',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});
