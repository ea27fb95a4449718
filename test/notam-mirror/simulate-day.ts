import { isDeepStrictEqual } from 'node:util';
import { getAgeMs, HOUR_MS } from '@drone-pilot/domain/values/time';
import { refreshNotamMirror } from '@drone-pilot/server/features/notams/refresh-mirror';
import { range, zip } from 'remeda';
import { TOKEN_PATH } from '../http-fakes/nms-fake';
import { generateFeature } from './generate-features';
import type { TestMirror } from './test-mirror';

interface SimulationOptions {
  /** The number of generated features that `mirror` was created with. */
  featureCount: number;
  stepMs: number;
  /** Each step adds, edits and cancels this many notices. */
  changeCount: number;
}

function computeMinIntervalMs(pulls: { timeMs: number }[]) {
  return Math.min(
    ...zip(pulls, pulls.slice(1)).map(([first, second]) => second.timeMs - first.timeMs),
  );
}

/** Runs two processes for 26 hours, with a restart, 3 hours of 403s and the daily bulk load. */
export async function simulateDay(
  mirror: TestMirror,
  { featureCount, stepMs, changeCount }: SimulationOptions,
) {
  const { clock, fake } = mirror;
  const startProcesses = () => [mirror.createProcess(), mirror.createProcess()];
  let processes = startProcesses();
  let oldestIndex = 0;

  function publishChanges() {
    const timestamp = clock.getCurrentTime().toISOString();
    const features = range(oldestIndex, oldestIndex + changeCount).flatMap((index) => [
      generateFeature(index, { cancelationDate: timestamp }),
      generateFeature(index + featureCount / 2, { effectiveStart: timestamp }),
      generateFeature(index + featureCount),
    ]);
    fake.publishFeatures(features);
    oldestIndex += changeCount;
  }

  async function runHours(hourCount: number) {
    for (let elapsedMs = 0; elapsedMs < hourCount * HOUR_MS; elapsedMs += stepMs) {
      publishChanges();
      clock.advanceTime(stepMs);
      await Promise.allSettled(processes.map(refreshNotamMirror));
    }
  }

  async function compareWithSource() {
    await mirror.refreshAfter();
    return isDeepStrictEqual(await mirror.listMirroredNotams(), mirror.listSourceNotams());
  }

  await runHours(6);
  processes = startProcesses();
  await runHours(4);

  fake.revokeTokens();
  fake.stubbedResponses.set(TOKEN_PATH, { statusCode: 403 });
  await runHours(3);
  const { fetchedAt, isFallback } = await mirror.searchNotams();
  const outageReport = { isFallback, ageMs: getAgeMs(fetchedAt, clock.getCurrentTime()) };
  fake.stubbedResponses.clear();
  const isEqualAfterOutage = await compareWithSource();

  await runHours(13);
  const bulkPulls = fake.pulls.filter(({ classification }) => classification === 'DOMESTIC');
  // The three requests of a bulk load are one pull.
  const pulls = fake.pulls.filter((pull) => !pull.classification || bulkPulls.includes(pull));
  return {
    outageReport,
    isEqualAfterOutage,
    isEqualAtEnd: await compareWithSource(),
    pullCount: pulls.length,
    minPullIntervalMs: computeMinIntervalMs(pulls),
    minBulkIntervalMs: computeMinIntervalMs(bulkPulls),
  };
}
