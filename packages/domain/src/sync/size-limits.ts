const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_PUSH_CHANGE_COUNT = 1000;
export const MAX_PUSH_BODY_BYTES = 8 * MIB;

/** The size of a pushed batch and of a pulled page. It transfers in 21 s at 400 kbit/s. */
export const MAX_PAGE_BYTES = MIB;

/** A pulled page spans at most this many versions, so it holds at most this many rows. */
export const MAX_PAGE_VERSION_COUNT = 1000;

/** An entry has about 0.7 KiB and a run 15 KiB. */
export const MAX_RECORD_BYTES = 512 * KIB;
export const RECORD_TOO_LARGE_MESSAGE = "It's too large. Shorten its notes.";

export const MAX_ACCOUNT_BYTES = 2048 * MIB;
export const ACCOUNT_FULL_MESSAGE = 'Your account has reached its 2 GB limit. Contact support.';

export function countJsonBytes(value: object): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
