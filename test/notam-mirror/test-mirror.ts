import { parseNmsResponse } from '@drone-pilot/domain/notams/nms-response';
import { notams } from '@drone-pilot/server/database/schema/notams';
import {
  PULL_INTERVAL_MS,
  refreshNotamMirror,
} from '@drone-pilot/server/features/notams/refresh-mirror';
import { createNmsNotamSource } from '@drone-pilot/server/providers/nms';
import { sortBy } from 'remeda';
import {
  BULK_AGE_MS,
  NMS_CREDENTIALS,
  startNmsFake,
  type NmsTestFeature,
} from '../http-fakes/nms-fake';
import { buildNmsResponse } from '../support/builders/provider-report-builders';
import { createTestClock } from '../support/test-clock';
import { createTestServer } from '../support/test-server';
import { signInTestUser } from '../support/test-user';

/** A server with an empty mirror, whose real client reads `features` from the HTTP fake. */
export async function createTestMirror(features: NmsTestFeature[]) {
  const clock = createTestClock();
  const fake = await startNmsFake(clock);
  fake.publishFeatures(features);
  clock.advanceTime(BULK_AGE_MS);

  const createSource = () =>
    createNmsNotamSource({
      ...NMS_CREDENTIALS,
      baseUrl: fake.url,
      clock,
      waitForDelay: () => Promise.resolve(),
    });
  const notamSource = createSource();
  const testServer = await createTestServer({ clock, notamSource });
  const { database } = testServer;
  const user = await signInTestUser(testServer);
  return {
    clock,
    fake,
    testServer,
    /** Returns the dependencies of another server process, which shares only the database. */
    createProcess: () => ({ database, clock, notamSource: createSource() }),
    refreshAfter(delayMs = PULL_INTERVAL_MS) {
      clock.advanceTime(delayMs);
      return refreshNotamMirror({ database, clock, notamSource });
    },
    async searchNotams(query = 'lat=37.62&lon=-122.38&radiusNm=5') {
      return (await user.sendRequest('GET', `/notams/search?${query}`)).json();
    },
    async listMirroredNotams() {
      const rows = await database.select({ notam: notams.notam }).from(notams);
      return sortBy(
        rows.flatMap(({ notam }) => notam ?? []),
        ({ id }) => id,
      );
    },
    listSourceNotams() {
      const response = buildNmsResponse(fake.listFeatures());
      return sortBy(parseNmsResponse(response, clock.getCurrentTime()), ({ id }) => id);
    },
    async close() {
      fake.close();
      await testServer.close();
    },
  };
}

export type TestMirror = Awaited<ReturnType<typeof createTestMirror>>;
