import { positionSchema, type Position } from '@drone-pilot/domain/values/position';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

const COLUMN_PATTERNS = {
  lat: /^lat(itude)?\b/i,
  lon: /^(lon|long|longitude|lng)\b/i,
  time: /^(date[ _/]?)?time(stamp)?( \(UTC\))?$/i,
};
const COLUMN_NAMES = Object.keys(COLUMN_PATTERNS);
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::[\d.]+)?) ?(?:Z|UTC|([+-][\d:]+))?$/i;

export interface Site {
  position: Position;
  time: Date;
}

/** A time without an offset is UTC, and a blank one is `currentTime`. */
function parseTime(text: string, currentTime: Date): Date {
  if (text === '') return currentTime;
  const [, localTime = '', offset = 'Z'] = TIME_PATTERN.exec(text) ?? [];
  return parseISO(localTime.toUpperCase() + offset);
}

function normalizeColumnName(headerCell: string): string {
  const column = Object.entries(COLUMN_PATTERNS).find(([, pattern]) =>
    pattern.test(headerCell.trim()),
  );
  return column?.[0] ?? headerCell;
}

function isHeader(line: string): boolean {
  const names = line.split(/[,;\t|"]/).map(normalizeColumnName);
  return COLUMN_NAMES.every((name) => names.includes(name));
}

/** Throws an error that names the first invalid site. Lines above the header are skipped. */
export function parseSitesCsv(csvText: string, currentTime: Date): Site[] {
  const lines = csvText.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex(isHeader);
  if (headerIndex === -1)
    throw new Error(`the header must have the columns ${COLUMN_NAMES.join()}`);

  const { data: rows } = Papa.parse<Partial<Record<string, string>>>(
    lines.slice(headerIndex).join('\n'),
    {
      header: true,
      skipEmptyLines: 'greedy',
      transformHeader: normalizeColumnName,
      transform: (cell) => cell.trim(),
    },
  );
  return rows.map(({ lat = '', lon = '', time: timeText = '' }, index) => {
    const position = positionSchema.safeParse({
      lat: parseDegrees(lat),
      lon: parseDegrees(lon),
    }).data;
    if (!position) {
      throw new Error(
        `site ${index + 1}: lat and lon must be decimal degrees, received "${lat}" and "${lon}"`,
      );
    }
    const time = parseTime(timeText, currentTime);
    if (Number.isNaN(time.getTime())) {
      throw new Error(
        `site ${index + 1}: time must be ISO 8601, such as 2026-11-02T18:00Z, received "${timeText}"`,
      );
    }
    return { position, time };
  });
}

function parseDegrees(text: string): number {
  return text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
}
