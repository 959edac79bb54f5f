import { Router } from 'express';
import { limitLinkViews } from '../http/request-limits';
import type { Services } from '../services';
import { previewLink } from '../sharing/links';
import { itineraryOf } from './itinerary';
import { renderInactiveLink, renderItinerary, renderPrivacy } from './render';

export function pageRoutes(services: Services): Router {
  const { database, settings } = services;
  const router = Router();

  router.get('/s/:linkId', limitLinkViews(services), async ({ params: { linkId } }, response) => {
    const preview = await previewLink(database, linkId);
    response.set('X-Robots-Tag', 'noindex, nofollow');
    if (preview) response.send(renderItinerary({ ...itineraryOf(preview.schedule), linkId }));
    else response.status(410).send(renderInactiveLink());
  });

  router.get('/privacy', (_request, response) => {
    response.send(
      renderPrivacy({ contact: settings.MAIL_FROM, hasModel: settings.MODEL_URL !== undefined })
    );
  });

  return router;
}
