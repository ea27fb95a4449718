import { z } from 'zod';

/** Public identifiers. The server provides them, so one web build serves every deployment. */
export const googleClientIdsSchema = z.object({
  webClientId: z.string(),
  /** Only version 1 of the app reads it. Later builds embed their own. */
  iosClientId: z.string().optional(),
});
export type GoogleClientIds = z.infer<typeof googleClientIdsSchema>;
