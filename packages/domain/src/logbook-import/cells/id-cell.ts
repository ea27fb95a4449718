import { idSchema } from '../../values/id';

const NIL_UUID_PATTERN = /^[0-]+$/;

/** Returns null for any text but a UUID, and for the nil UUID. */
export function parseIdCell(cell: string | undefined): string | null {
  if (cell === undefined || NIL_UUID_PATTERN.test(cell)) return null;
  return idSchema.safeParse(cell.toLowerCase()).data ?? null;
}
