import { getLocalDate } from '@drone-pilot/domain/values/time';
import { screen, waitFor } from '@testing-library/react-native';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { pressButton } from '../user-actions';
import { createCompany } from './company-accounts';

let owner;
let droneId;
let removePushStub;
beforeEach(async () => {
  const company = await createCompany();
  owner = company.owner;
  droneId = await company.addAircraft();
  const date = getLocalDate(owner.clock.getCurrentTime());
  await addRecords(owner.store, 'log', [
    buildLog({ date, droneId, companyId: company.id, locationName: 'Quarry', totalMinutes: 90 }),
  ]);
  removePushStub = owner.stubResponse('/sync/push', { code: 'unavailable', message: '' }, 503);
});

/** Exports while the owner's entry is still unsynced, and returns the content of the file. */
async function exportFile(path, buttonLabel, shareFile) {
  launchApp(owner, path);
  await screen.findByRole('button', { name: buttonLabel, disabled: false });
  removePushStub();
  await pressButton(buttonLabel);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.calls[0][1];
}

it("includes the owner's unsynced flight in the insurer's report", async () => {
  const html = await exportFile(
    '/company/report',
    'Share as PDF',
    owner.services.documents.sharePdf,
  );
  expect(html).toContain('<b>1.5</b> Flight hours');
});

it("includes the owner's unsynced flight in an aircraft's PDF", async () => {
  const path = `/company/aircraft?droneId=${droneId}`;
  const html = await exportFile(path, 'Share as PDF', owner.services.documents.sharePdf);
  expect(html).toMatch(/Total hours<\/th>\s*<td>1\.5</);
});

it("includes the owner's unsynced flight in the CSV", async () => {
  const { shareCsvChunks } = owner.services.documents;
  const chunks = await exportFile('/company/log', 'Export CSV', shareCsvChunks);
  let csvText = '';
  for await (const chunk of chunks) csvText += chunk;
  expect(csvText).toContain('Quarry');
});
