import { scheduleSchema } from '@meanwhile/core';
import { z } from 'zod';
import { roleSchema } from './schedules';

const linkRoleSchema = roleSchema.exclude(['owner']);

/** `POST /schedules/:id/share` */
export const createLinkRequestSchema = z.object({ role: linkRoleSchema });

/** The reply to `POST /schedules/:id/share`. */
export const shareLinkSchema = z.object({
  id: z.string(),
  url: z.string(),
  role: linkRoleSchema,
  createdAt: z.number(),
});

const collaboratorSchema = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: linkRoleSchema,
  addedAt: z.number(),
});

/** `GET /schedules/:id/share`: the active links, and who has joined. */
export const sharingReplySchema = z.object({
  links: z.array(shareLinkSchema),
  collaborators: z.array(collaboratorSchema),
});

/** `DELETE /schedules/:id/collaborators/:userId`. Any active link would let them back in. */
export const removeCollaboratorReplySchema = z.object({ revokedLinkIds: z.array(z.string()) });

/** `GET /share/:id`, open to guests. `role` is what joining would grant. */
export const linkPreviewReplySchema = z.object({ schedule: scheduleSchema, role: linkRoleSchema });

export type LinkRole = z.infer<typeof linkRoleSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type Collaborator = z.infer<typeof collaboratorSchema>;
export type SharingReply = z.infer<typeof sharingReplySchema>;
export type RemoveCollaboratorReply = z.infer<typeof removeCollaboratorReplySchema>;
export type LinkPreviewReply = z.infer<typeof linkPreviewReplySchema>;
