import { Router } from 'express';
import type { Services } from '../services';
import { APP_ID } from '../settings';

/** The files with which iOS and Android confirm that this host's links may open the app. */
export function associationRoutes({ settings }: Services): Router {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const app = { appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/s/*' }] };
    response.json({ applinks: { details: APPLE_TEAM_ID ? [app] : [] } });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.map((print) => print.toUpperCase()),
      },
    };
    response.json(ANDROID_CERT_FINGERPRINTS.length > 0 ? [statement] : []);
  });

  return router;
}
