import { joinDetails } from '@drone-pilot/domain/values/text';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { z } from 'zod';
import { optionalTextSchema } from '../features/airspace/normalization/source-values';
import type { TfrSource } from '../features/airspace/tfr-source';
import { fetchFromProvider } from './provider-fetch';
import { parseTfrDetail } from './tfr-detail';

export const TFR_BASE_URL = 'https://tfr.faa.gov';

const TIMEOUT_MS = 20 * SECOND_MS;

/** Part of each revision. Increase it when `parseTfrDetail` reads more, so stored TFRs are parsed again. */
const PARSER_VERSION = 2;

const listSchema = z.array(
  z.object({
    notam_id: z.string(),
    type: optionalTextSchema,
    description: optionalTextSchema,
    mod_abs_time: optionalTextSchema,
  }),
);

export function createFaaTfrSource({ baseUrl }: { baseUrl: string }): TfrSource {
  return {
    dataSource: 'live',
    async fetchTfrList() {
      const response = await fetchFromProvider(`${baseUrl}/tfrapi/getTfrList`, {
        responseType: 'json',
        timeoutMs: TIMEOUT_MS,
      });
      return listSchema.parse(response._data).map((entry) => ({
        id: entry.notam_id,
        title: joinDetails([entry.type, entry.description]),
        revision: entry.mod_abs_time && `${entry.mod_abs_time}/${PARSER_VERSION}`,
      }));
    },
    async fetchTfrDetail(id) {
      const fileName = encodeURIComponent(`detail_${id.replace('/', '_')}.xml`);
      const response = await fetchFromProvider(`${baseUrl}/download/${fileName}`, {
        responseType: 'text',
        timeoutMs: TIMEOUT_MS,
      });
      const tfr = parseTfrDetail(response._data ?? '');
      if (tfr.id !== id) throw new Error(`id in ${fileName} must be ${id}, received ${tfr.id}`);
      return tfr;
    },
  };
}
