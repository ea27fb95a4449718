const DATE_PREFIX_PATTERN = /^\d+[-/]\d+[-/]\d+[ T]/;
const TIME_PATTERN = /^(\d{1,2})(?::?([0-5]\d))?(?::[0-5]\d(?:\.\d+)?)?\s*(?:([ap])\.?m?\.?)?$/i;

/** Parses `13:43`, `1343`, `1:43:20 PM`, `1pm` or `2026-03-07 13:43` to minutes after midnight. */
export function parseTimeCell(cell: string): number | null {
  const [, hourText, minuteText, meridiem] =
    TIME_PATTERN.exec(cell.replace(DATE_PREFIX_PATTERN, '')) ?? [];
  if (minuteText === undefined && meridiem === undefined) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (meridiem === undefined) return hour < 24 ? hour * 60 + minute : null;
  if (hour > 12) return null;
  return ((hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)) * 60 + minute;
}

/** Formats minutes after midnight as HH:mm. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
