import { z } from 'zod';

const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/localhost(:\d+)?(\/|$))/;

/** A URL that carries user data: HTTPS, or HTTP on localhost. */
export const secureUrlSchema = z
  .url({ abort: true })
  .regex(SECURE_URL_PATTERN, 'must use https unless its host is localhost');
