import { createTestMirror } from '@drone-pilot/test/notam-mirror/test-mirror';
import { TOKEN_PATH } from '@drone-pilot/test/http-fakes/nms-fake';
import { buildNmsFeature } from '@drone-pilot/test/support/builders/provider-report-builders';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startNotamJobs } from './notam-jobs';

const POLL_OPTIONS = { timeout: 20_000 };

async function openMirror() {
  const mirror = await createTestMirror([buildNmsFeature()]);
  onTestFinished(mirror.close);
  return mirror;
}

it('loads the mirror at startup', async () => {
  const { testServer, searchNotams } = await openMirror();
  await startNotamJobs(testServer, testServer.server.log);
  await expect.poll(() => searchNotams(), POLL_OPTIONS).toHaveProperty('notams');
});

it('queues the next pull 3 minutes after a failed one', async () => {
  const { testServer, fake } = await openMirror();
  fake.stubbedResponses.set(TOKEN_PATH, { statusCode: 403 });
  const sendJob = vi.spyOn(testServer.jobQueue, 'send');

  await startNotamJobs(testServer, testServer.server.log.child({}, { level: 'silent' }));

  await expect
    .poll(() => sendJob.mock.calls, POLL_OPTIONS)
    .toContainEqual(['notam-refresh', {}, { startAfter: 180 }]);
});
