import { z } from 'zod';

/** Lowercase only: PostgreSQL returns UUIDs in lowercase, and IDs are compared as text. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'ID must be a lowercase UUID');
