import { z } from 'zod';

/** Public identifiers. The server provides them, so one web build serves every deployment. */
export const googleClientIdsSchema = z.object({
  webClientId: z.string(),
  iosClientId: z.string().optional(),
});
export type GoogleClientIds = z.infer<typeof googleClientIdsSchema>;
