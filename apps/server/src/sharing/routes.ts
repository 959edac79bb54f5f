import { createLinkRequestSchema, type ShareLink, type SharingReply } from '@meanwhile/contracts';
import { Router } from 'express';
import { requireSignIn } from '../auth/require-sign-in';
import { parseId, parseRequest } from '../http/parse-request';
import { limitLinkViews, limitWrites } from '../http/request-limits';
import { accessOf, findRole, requireRight } from '../schedules/access';
import type { Services } from '../services';
import { joinByLink, leaveSchedule, listCollaborators, removeCollaborator } from './collaborators';
import {
  createLink,
  type Link,
  linkInactive,
  listActiveLinks,
  previewLink,
  revokeLink,
} from './links';

export function sharingRoutes(services: Services): Router {
  const { database, settings } = services;
  const router = Router();
  const signedIn = requireSignIn(database);
  const limited = limitWrites(services);

  function withUrl({ id, role, createdAt }: Link): ShareLink {
    return { id, url: `${settings.PUBLIC_URL}/s/${id}`, role, createdAt };
  }

  router.post('/schedules/:id/share', signedIn, limited, async (request, response) => {
    const { role } = parseRequest(createLinkRequestSchema, request.body);
    response.json(withUrl(await createLink(database, accessOf(request, response), role)));
  });

  router.get('/schedules/:id/share', signedIn, async (request, response) => {
    const access = accessOf(request, response);
    requireRight(await findRole(database, access), 'share');
    const links = await listActiveLinks(database, access.scheduleId);
    const collaborators = await listCollaborators(database, access.scheduleId);
    response.json({ links: links.map(withUrl), collaborators } satisfies SharingReply);
  });

  router.delete('/schedules/:id/collaborators/:userId', signedIn, async (request, response) => {
    const access = accessOf(request, response);
    const collaboratorId = parseId(request.params.userId);
    if (collaboratorId === access.userId) response.json(await leaveSchedule(database, access));
    else response.json(await removeCollaborator(database, access, collaboratorId));
  });

  router.get('/share/:linkId', limitLinkViews(services), async (request, response) => {
    const preview = await previewLink(database, request.params.linkId);
    if (!preview) throw linkInactive();
    response.json(preview);
  });

  router.post('/share/:linkId/join', signedIn, async (request, response) => {
    response.json(await joinByLink(database, response.locals.userId, request.params.linkId));
  });

  router.delete('/share/:linkId', signedIn, async (request, response) => {
    await revokeLink(database, response.locals.userId, request.params.linkId);
    response.sendStatus(204);
  });

  return router;
}
