import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { HOUR_MS } from '../../values/time';
import { ImportFileError } from '../import-problem';
import { assertFileSize, EMPTY_FILE_MESSAGE, TOO_MANY_COLUMNS_MESSAGE } from './file-limits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XML_PART_PATTERN = /\.(xml|rels)$/;

/** A non-empty cell from column AAA on. The library would pad every row to its width. */
const DISTANT_CELL_PATTERN = / r="[A-Z]{3}\d+"[^<>/]*>/;

/** Day 0 of Excel's two date systems. A time of day or a duration is an offset from it. */
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

export interface ImportSheet {
  /** Empty for a CSV file. */
  sheetName: string;
  csvText: string;
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Checks the size of each part before it is unpacked. fflate never writes beyond that size. */
function unpackXmlParts(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!XML_PART_PATTERN.test(name)) return false;
      unpackedByteCount += Math.max(size, originalSize);
      assertFileSize(unpackedByteCount);
      return true;
    },
  });
}

/** Formats a date as `2026-03-07 13:45:00`, and a time of day or a duration as `24:10:00`. */
function formatDateCell(value: Date): string {
  const time = new Date(Math.round(value.getTime() / 1000) * 1000);
  const [date, clock = ''] = time.toISOString().split(/[T.]/);
  if (time.getUTCFullYear() > 1904) return `${date} ${clock}`.replace(' 00:00:00', '');
  const epochMs = time.getUTCFullYear() === 1904 ? EPOCH_1904_MS : EPOCH_1900_MS;
  const hours = Math.floor((time.getTime() - epochMs) / HOUR_MS);
  return `${hours}${clock.slice('HH'.length)}`;
}

function formatCell(value: unknown): unknown {
  if (value instanceof Date) return formatDateCell(value);
  // With exactly three decimals, 1.125 would be ambiguous with a thousands separator.
  return typeof value === 'number' && /\.\d{3}$/.test(String(value)) ? value.toFixed(4) : value;
}

/** Converts each non-empty sheet to CSV text with the same row numbers. */
export async function readXlsxSheets(bytes: Uint8Array): Promise<ImportSheet[]> {
  const parts = unpackXmlParts(bytes);
  if (Object.values(parts).some((part) => DISTANT_CELL_PATTERN.test(strFromU8(part)))) {
    throw new ImportFileError(TOO_MANY_COLUMNS_MESSAGE);
  }
  // The library inflates a part of 512 KB or more in a Worker, which Hermes lacks, so it receives
  // an uncompressed archive.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  // A chart sheet has no `data`.
  const nonEmptySheets = sheets.filter(({ data = [] }) => data.length > 0);
  if (nonEmptySheets.length === 0) throw new ImportFileError(EMPTY_FILE_MESSAGE);
  return nonEmptySheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    csvText: Papa.unparse(data.map((row) => row.map(formatCell))),
  }));
}
