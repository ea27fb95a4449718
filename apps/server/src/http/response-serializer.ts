import { z } from 'zod';

/**
 * Validates a response and strips its unknown properties. The serializer of
 * fastify-type-provider-zod does the same with `z.encode`, for which zod has no compiled path.
 */
export function compileResponseSerializer({
  schema,
}: {
  schema: z.ZodType;
}): (response: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
}
