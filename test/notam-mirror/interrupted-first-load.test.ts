import { DAY_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { refreshNotamMirror } from '@drone-pilot/server/features/notams/refresh-mirror';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { CONTENT_PATH } from '../http-fakes/nms-fake';
import { buildNmsFeature } from '../support/builders/provider-report-builders';
import { createTestMirror, type TestMirror } from './test-mirror';

const FEATURES = ['DOM', 'FDC', 'MIL'].map((classification) =>
  buildNmsFeature({ id: classification, classification, text: `TWY ${classification} CLSD` }),
);

let mirror: TestMirror;

beforeEach(async () => {
  mirror = await createTestMirror(FEATURES);
});
afterEach(() => mirror.close());

function listBulkQueries() {
  return mirror.fake.pulls.flatMap(({ classification }) => classification ?? []);
}

describe('after a failed download of the second file', () => {
  beforeEach(async () => {
    mirror.fake.stubbedResponses.set(`${CONTENT_PATH}FDC`, { statusCode: 500 });
    await expect(mirror.refreshAfter()).rejects.toThrow('500');
    mirror.fake.stubbedResponses.clear();
  });

  it('a search reports a source error', async () => {
    expect((await mirror.searchNotams()).code).toBe('source_unavailable');
  });

  it('the next pull of any process completes the mirror', async () => {
    mirror.clock.advanceTime(3 * MINUTE_MS);
    await refreshNotamMirror(mirror.createProcess());
    expect(await mirror.listMirroredNotams()).toEqual(mirror.listSourceNotams());
  });

  it('the next pull queries no file twice', async () => {
    await mirror.refreshAfter();
    expect(listBulkQueries()).toEqual(['DOMESTIC', 'FDC', 'MILITARY']);
  });

  it('no pull queries the file again on the day that its URL expired', async () => {
    await mirror.refreshAfter(5 * MINUTE_MS);
    expect(listBulkQueries()).toEqual(['DOMESTIC', 'FDC']);
  });

  it("the next day's load completes the mirror", async () => {
    await mirror.refreshAfter(DAY_MS);
    expect(await mirror.listMirroredNotams()).toEqual(mirror.listSourceNotams());
  });
});

describe('after a refused query for the second file', () => {
  beforeEach(async () => {
    mirror.fake.refusedClassifications.add('FDC');
    await expect(mirror.refreshAfter()).rejects.toThrow();
    mirror.fake.refusedClassifications.clear();
  });

  it('the next pull continues with that file', async () => {
    await mirror.refreshAfter();
    expect(listBulkQueries()).toEqual(['DOMESTIC', 'FDC', 'FDC', 'MILITARY']);
  });

  it.each([150 * MINUTE_MS, DAY_MS])(
    'the mirror gets the changes made during an outage of %i ms',
    async (outageMs) => {
      const cancelationDate = mirror.clock.getCurrentTime().toISOString();
      mirror.fake.publishFeatures([
        buildNmsFeature({ id: 'DOM', cancelationDate }),
        buildNmsFeature({ id: 'added' }),
      ]);

      await mirror.refreshAfter(outageMs);
      await mirror.refreshAfter();

      expect(await mirror.listMirroredNotams()).toEqual(mirror.listSourceNotams());
    },
  );
});
