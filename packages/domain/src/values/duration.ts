const MINUTES_PATTERN = /^(\d+)(?:m|mins?|minutes?)?$/;
const CLOCK_PATTERN = /^(\d*):([0-5]\d)$/;
const HOURS_PATTERN = /^(\d+|\d*[.,]\d+)(?:h|hrs?|hours?)$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+)(?:h|hrs?|hours?)([0-5]?\d)(?:m|mins?|minutes?)?$/;

/**
 * Parses `90`, `1:30`, `1.5h` or `1h 30m` to whole minutes. Returns null for any other `text`,
 * including a decimal without a unit, which could be hours or minutes.
 */
export function parseDurationMinutes(text: string): number | null {
  const compactText = text
    .trim()
    .toLowerCase()
    .replace(/\s*([a-z]+)\s*/g, '$1');

  const minutesMatch = MINUTES_PATTERN.exec(compactText);
  if (minutesMatch) return Number(minutesMatch[1]);

  const hoursMatch =
    CLOCK_PATTERN.exec(compactText) ??
    HOURS_PATTERN.exec(compactText) ??
    HOURS_AND_MINUTES_PATTERN.exec(compactText);
  if (!hoursMatch) return null;
  const [, hours = '0', minutes = '0'] = hoursMatch;
  return Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
}

/** Formats `minutes` as hours with one decimal, rounded half up: 21 gives "0.4". */
export function formatHours(minutes: number): string {
  const tenthCount = Math.round(minutes / 6);
  return `${Math.floor(tenthCount / 10)}.${tenthCount % 10}`;
}

/** Formats `minutes` as h:mm. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
