import type { ChecklistRunFields } from '@drone-pilot/domain/checklists/checklist-run';
import { buildAnsweredRun } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { createSignedInDevice } from '../test-account';

/** Returns a signed-in device that stores `run`, with the ID and the route of the run. */
export async function createDeviceWithRun(run: ChecklistRunFields) {
  const device = await createSignedInDevice();
  const [runId] = await addRecords(device.store, 'run', [run]);
  return { ...device, runId, runPath: `/runs/${runId}` };
}

/** Like `buildAnsweredRun`, but answered now, so that no answer has expired on a test device. */
export function buildCurrentRun(answers: Parameters<typeof buildAnsweredRun>[0] = {}) {
  return buildAnsweredRun(answers, new Date().toISOString());
}
