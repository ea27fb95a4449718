import { getMatchKey } from '../cells/match-key';
import { AIRDATA_FORMAT } from './airdata';
import { AIRDATA_TELEMETRY_FORMAT } from './airdata-telemetry';
import { CREWED_LOGBOOK_FORMAT } from './crewed-logbook';
import { FOREFLIGHT_FORMAT } from './foreflight';
import type { ImportFormat } from './import-format';
import { MYFLIGHTBOOK_FORMAT } from './myflightbook';
import { OPEN_DRONELOG_FORMAT } from './open-dronelog';
import { OWN_EXPORT_FORMAT } from './own-export';
import { SPREADSHEET_FORMAT } from './spreadsheet';

/** In order of precedence. */
const FORMATS = [
  OWN_EXPORT_FORMAT,
  AIRDATA_FORMAT,
  AIRDATA_TELEMETRY_FORMAT,
  OPEN_DRONELOG_FORMAT,
  FOREFLIGHT_FORMAT,
  MYFLIGHTBOOK_FORMAT,
  CREWED_LOGBOOK_FORMAT,
  SPREADSHEET_FORMAT,
];

/** Returns the match key of every header that a format names. */
export function collectKnownHeaderKeys(): Set<string> {
  const headers = FORMATS.flatMap((format) =>
    [...format.signatures, ...Object.values(format.headersByField)].flat(),
  );
  return new Set(headers.map(getMatchKey));
}

export function detectFormat(headers: string[]): ImportFormat {
  const headerKeys = new Set(headers.map(getMatchKey));
  const matchesSignature = (signature: string[]): boolean =>
    signature.every((header) => headerKeys.has(getMatchKey(header)));
  return FORMATS.find((format) => format.signatures.some(matchesSignature)) ?? SPREADSHEET_FORMAT;
}
