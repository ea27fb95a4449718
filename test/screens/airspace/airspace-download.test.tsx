import {
  AIRSPACE_MANIFEST_PATH,
  airspaceManifestSchema,
} from '@drone-pilot/domain/airspace/airspace-protocol';
import { SAMPLE_DATA_LABEL } from '@drone-pilot/domain/api/data-source';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { AIRSPACE_DATABASE_NAME } from '@drone-pilot/local-store/airspace/airspace-store';
import * as serialization from '@drone-pilot/mobile/src/features/airspace/map-style/serialize-features';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import type { TestDevice } from '../test-device';
import { pressButton } from '../user-actions';
import { createLocatedDevice } from '../weather/located-device';
import {
  createDeviceWithAirspace,
  getSourceValues,
  launchMap,
  moveMap,
  SAMPLE_POSITIONS,
} from './map-actions';

function waitForClassB() {
  return waitFor(() => expect(getSourceValues('areas', 'styleId')).toContain('classB'));
}

/** FRIAs are the last layer of a download. Returns the function that resumes it. */
function pauseFriaDownload(device: TestDevice) {
  const { fetch } = device.services;
  let resumeDownload = () => {};
  const resumption = new Promise<void>((resolve) => (resumeDownload = resolve));
  device.services.fetch = async (input, init) => {
    if (String(input).includes('/fria/')) await resumption;
    return fetch(input, init);
  };
  return resumeDownload;
}

/** Resolves, once the next viewport has read its rows, to the function that resumes its load. */
function pauseNextViewportLoad() {
  const { serializeFeatures } = serialization;
  return new Promise<() => void>((onPause) => {
    jest.spyOn(serialization, 'serializeFeatures').mockImplementationOnce(async (features) => {
      await new Promise<void>((resumeLoad) => onPause(resumeLoad));
      return serializeFeatures(features);
    });
  });
}

describe('the first download', () => {
  // Waits until the server has imported every layer.
  beforeAll(createDeviceWithAirspace);

  it('starts with the app and fills the open map', async () => {
    await launchMap(await createSignedInDevice());

    await waitForClassB();
  });

  it('starts on reconnection', async () => {
    const device = await createSignedInDevice();
    device.setOnline(false);
    await launchMap(device);
    await screen.findByText(/^No airspace data loaded/);

    act(() => device.setOnline(true));

    await waitForClassB();
  });

  it('shows its progress', async () => {
    const device = await createSignedInDevice();
    const resumeDownload = pauseFriaDownload(device);

    await launchMap(device);

    expect(await screen.findByText(/^Saving airspace for offline use: [1-9]\d%/)).toBeOnTheScreen();
    resumeDownload();
  });

  it('shows its progress on Home', async () => {
    const device = await createLocatedDevice();
    const resumeDownload = pauseFriaDownload(device);

    launchApp(device);

    expect(await screen.findByText(/^Saving airspace for offline use/)).toBeOnTheScreen();
    resumeDownload();
  });

  it('draws a layer that completes while a viewport is loading', async () => {
    const device = await createSignedInDevice();
    const resumeDownload = pauseFriaDownload(device);
    await launchMap(device);
    await screen.findByText(/^Not loaded: FRIAs/);
    const pausedLoad = pauseNextViewportLoad();
    moveMap(SAMPLE_POSITIONS.fria, 14);
    const resumeViewportLoad = await act(() => pausedLoad);

    resumeDownload();
    await waitFor(() => expect(screen.queryAllByText(/^Not loaded/).length).toBe(0));
    resumeViewportLoad();

    await waitFor(() => expect(getSourceValues('areas', 'styleId')).toContain('fria'));
  });

  it('completes on "Try again" after a server error', async () => {
    const device = await createSignedInDevice();
    const removeStub = device.stubResponse(AIRSPACE_MANIFEST_PATH, {}, 503);
    await launchMap(device);
    await screen.findByText(/^Couldn't update/);
    removeStub();

    await pressButton('Try again');

    await waitForClassB();
  });
});

describe('the map with saved airspace', () => {
  it('shows the time of the data offline', async () => {
    const device = await createDeviceWithAirspace();
    device.setOnline(false);

    await launchMap(device);

    expect(
      await screen.findByText(/^Offline\. Showing saved airspace from .+ [AP]M\.$/),
    ).toBeOnTheScreen();
  });

  it("warns when the server's last TFR read is older than 1 hour", async () => {
    const device = await createDeviceWithAirspace();
    const manifest = await device.apiClient.sendRequest(AIRSPACE_MANIFEST_PATH, {
      responseSchema: airspaceManifestSchema,
    });
    const checkedAtMs = device.clock.getCurrentTime().getTime() - 3 * HOUR_MS;
    manifest.layers.tfr.checkedAt = new Date(checkedAtMs).toISOString();
    device.stubResponse(AIRSPACE_MANIFEST_PATH, manifest);

    await launchMap(device);

    expect(
      await screen.findByText(/^TFR data is more than 1 hour old \(checked 3 h ago\)/),
    ).toBeOnTheScreen();
  });

  it('labels sample data', async () => {
    await launchMap(await createDeviceWithAirspace());

    expect(await screen.findByText(SAMPLE_DATA_LABEL)).toBeOnTheScreen();
  });
});

it('reports an airspace database that cannot be opened', async () => {
  const device = await createSignedInDevice();
  device.databases.set(AIRSPACE_DATABASE_NAME, {
    executeStatement: () => Promise.reject(new Error('disk I/O error')),
    close: async () => {},
  });

  await launchMap(device);

  expect(await screen.findByText(/^Couldn't read the airspace/)).toBeOnTheScreen();
});
