import { PRIVACY_POLICY_PATH } from '@drone-pilot/domain/api/privacy-policy';
import type { Position } from '@drone-pilot/domain/values/position';
import { Linking, Platform } from 'react-native';
import { showAlert } from './dialogs';

/** Opens `url` in the browser, or shows it if the device has none. */
export function openWebPage(url: string): void {
  Linking.openURL(url).catch(() => showAlert("Couldn't open the link", url));
}

export function openPrivacyPolicy(apiUrl: string): void {
  openWebPage(new URL(PRIVACY_POLICY_PATH, apiUrl).href);
}

/** Hands the position to the device's map app, which needs no connection to read it. */
export function openDirections({ lat, lon }: Position): void {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  openWebPage(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${point}`,
      android: `geo:${point}?q=${point}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    }),
  );
}
