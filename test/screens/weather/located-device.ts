import { parseAwcMetar } from '@drone-pilot/domain/weather/awc-metar';
import { createSignedInDevice } from '../test-account';
import type { TestDevice } from '../test-device';

/** A signed-in device at SFO that has granted location access. */
export async function createLocatedDevice(...parameters: Parameters<typeof createSignedInDevice>) {
  const device = await createSignedInDevice(...parameters);
  device.location.permission = 'granted';
  return device;
}

/** Answers each weather request with a live report that holds `awcMetar`. */
export function stubMetar(device: TestDevice, awcMetar: object, reportOverrides = {}) {
  const { position } = device.location;
  device.stubResponse('/weather/report', {
    source: 'live',
    center: position,
    fetchedAt: device.clock.getCurrentTime().toISOString(),
    isFallback: false,
    observation: {
      station: { id: 'KSFO', name: 'San Francisco Intl', position },
      metar: parseAwcMetar(awcMetar),
    },
    forecast: null,
    ...reportOverrides,
  });
}

/** On Home, only the briefing requests NOTAMs. */
export function hasRequestedBriefing(requestUrls: URL[]) {
  return requestUrls.some(({ pathname }) => pathname.startsWith('/notams'));
}
