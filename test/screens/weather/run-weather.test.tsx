import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { screen, waitFor } from '@testing-library/react-native';
import { buildRun } from '../../support/builders/record-builders';
import { createDeviceWithRun } from '../checklists/run-device';
import { launchApp } from '../launch-app';
import { pressControl } from '../user-actions';

async function createLocatedRun(run = buildRun()) {
  const device = await createDeviceWithRun(run);
  device.location.permission = 'granted';
  return {
    device,
    openRun: () => launchApp(device, device.runPath),
    readSnapshot: async () => (await findRecord(device.store, 'run', device.runId))?.metarSnapshot,
  };
}

it('writes nothing while the pilot only views the run', async () => {
  const { device, openRun } = await createLocatedRun(buildRun({ metarSnapshot: 'METAR KOAK' }));
  const expectedRun = await findRecord(device.store, 'run', device.runId);
  openRun();
  await screen.findByText('This METAR is attached to the checklist.');
  expect(await findRecord(device.store, 'run', device.runId)).toMatchObject({
    changeId: expectedRun!.changeId,
  });
});

it('stores the METAR with an edit, with the label of its sample source', async () => {
  const { openRun, readSnapshot } = await createLocatedRun();
  openRun();
  await screen.findByText('This METAR is attached to the checklist.');
  await pressControl('radio', /^Pass: /);
  await waitFor(async () =>
    expect(await readSnapshot()).toMatch(/^METAR KSFO .*\nSample data – not for flight$/),
  );
});

it('records that the attached METAR is stale', async () => {
  const { device, openRun, readSnapshot } = await createLocatedRun();
  device.clock.advanceTime(2 * HOUR_MS);
  openRun();
  await screen.findByText(/^The attached METAR is stale/);
  await pressControl('radio', /^Pass: /);
  await waitFor(async () => expect(await readSnapshot()).toMatch(/\nStale: observed .* UTC/));
});

it('says so if there is no METAR to attach', async () => {
  const { device, openRun } = await createLocatedRun();
  device.setOnline(false);
  openRun();
  await screen.findByText(/^Weather unknown. You're offline/);
  expect(screen.getByText('No METAR is attached to this checklist.')).toBeOnTheScreen();
});

it('keeps the earlier METAR if there is no new one', async () => {
  const { device, openRun, readSnapshot } = await createLocatedRun(
    buildRun({ metarSnapshot: 'METAR KOAK' }),
  );
  device.setOnline(false);
  openRun();
  await screen.findByText(/^Weather unknown. You're offline/);
  expect(await readSnapshot()).toBe('METAR KOAK');
});
