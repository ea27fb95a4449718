import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { latitudeSchema, longitudeSchema } from '@drone-pilot/domain/values/position';
import { uniqueBy } from 'remeda';
import { z } from 'zod';
import { TERRITORY_CODES } from '../gazetteer/state-names';
import type { ProviderStation } from '../features/weather/weather-source';

const GZIP_MAGIC_NUMBER = Buffer.from([0x1f, 0x8b]);
/** One malformed ID in `ids` would fail the request for its whole batch. */
const STATION_ID_PATTERN = /^[A-Z0-9]{4}$/;
/** The provider lists each territory as a country. */
const COUNTRY_CODES = ['US', ...TERRITORY_CODES];

const rowSchema = z.object({
  id: z.string(),
  icaoId: z.string().nullish(),
  site: z.string().nullish(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  state: z.string().nullish(),
  country: z.string().nullish(),
  siteType: z.array(z.string()),
});

/** Returns null unless `row` is a well-formed METAR station of the US or a territory. */
function parseStationRow(row: unknown): ProviderStation | null {
  const fields = rowSchema.safeParse(row).data;
  if (!fields) return null;
  const { site, lat, lon, state, country, siteType } = fields;
  const id = fields.icaoId || fields.id;
  if (!country || !COUNTRY_CODES.includes(country)) return null;
  if (!siteType.includes('METAR') || !STATION_ID_PATTERN.test(id)) return null;
  return {
    id,
    name: site?.trim() || id,
    state: country === 'US' && state ? state : country,
    position: { lat, lon },
  };
}

/** `fetch` has already decompressed a file that was served with `Content-Encoding: gzip`. */
async function decompressFile(file: Buffer): Promise<Buffer> {
  const isCompressed = file.subarray(0, GZIP_MAGIC_NUMBER.length).equals(GZIP_MAGIC_NUMBER);
  return isCompressed ? promisify(gunzip)(file) : file;
}

/** Parses `stations.cache.json.gz`. Rejects if it has no usable row, as after a change of format. */
export async function parseAwcStationFile(file: Buffer): Promise<ProviderStation[]> {
  const json = (await decompressFile(file)).toString();
  const rows = z.array(z.unknown()).parse(JSON.parse(json));
  const stations = rows.flatMap((row) => parseStationRow(row) ?? []);
  if (stations.length === 0) {
    throw new Error(
      `none of the ${rows.length} rows of the AWC station file is a US METAR station`,
    );
  }
  return uniqueBy(stations, ({ id }) => id);
}
