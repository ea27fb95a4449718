import { createHash } from 'node:crypto';
import { FIELD_SCHEMAS, FIELD_SCHEMAS_HASH } from '@drone-pilot/domain/sync/record-types';
import { expect, it } from 'vitest';
import { z } from 'zod';

it('declares the hash of the current field schemas as FIELD_SCHEMAS_HASH', () => {
  const jsonSchema = z.toJSONSchema(z.object(FIELD_SCHEMAS), { io: 'input' });
  const expectedHash = createHash('sha256').update(JSON.stringify(jsonSchema)).digest('base64url');
  expect(FIELD_SCHEMAS_HASH).toBe(expectedHash);
});
