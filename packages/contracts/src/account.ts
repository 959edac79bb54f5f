import { z } from 'zod';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  /** How the account was first made. */
  provider: z.enum(['google', 'apple', 'email']),
  createdAt: z.number(),
  voiceEnabled: z.boolean(),
  notifyEnabled: z.boolean(),
});

/** `PATCH /account` */
export const accountChangeSchema = userSchema
  .pick({ voiceEnabled: true, notifyEnabled: true })
  .partial();

/** `GET /account` and `PATCH /account` */
export const accountReplySchema = z.object({ user: userSchema });

export type User = z.infer<typeof userSchema>;
export type AccountChange = z.infer<typeof accountChangeSchema>;
export type AccountReply = z.infer<typeof accountReplySchema>;
