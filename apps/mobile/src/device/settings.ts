import Constants from 'expo-constants';
import { z } from 'zod';

const settingsSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https?$/, error: "Build with API_URL set to the server's address" })
    .transform((url) => url.replace(/\/$/, '')),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
});

export type BuildSettings = z.infer<typeof settingsSchema>;

/** What app.config.ts took from the build's environment. A faulty build fails at its start. */
export function readBuildSettings(): BuildSettings {
  return settingsSchema.parse(Constants.expoConfig?.extra);
}
