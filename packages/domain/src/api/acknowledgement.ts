import { z } from 'zod';

/**
 * The response body of a write that has no result. A status code alone proves nothing, since a proxy
 * or a captive portal can send one.
 */
export const acknowledgementSchema = z.object({ isAcknowledged: z.literal(true) });

export const ACKNOWLEDGEMENT: z.infer<typeof acknowledgementSchema> = { isAcknowledged: true };
