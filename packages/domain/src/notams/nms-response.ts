import { z } from 'zod';

const responseSchema = z.object({
  status: z.literal('Success', {
    error: ({ input }) => `status must be Success, received ${String(input)}`,
  }),
  /** An empty result has no `geojson`. */
  data: z.object({ geojson: z.array(z.unknown()).default([]) }),
});

/** Returns the unparsed features of `response`. Throws unless it reports success. */
export function readNmsFeatures(response: unknown): unknown[] {
  return responseSchema.parse(response).data.geojson;
}
