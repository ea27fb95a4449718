import { PRIVACY_POLICY_PATH } from '@drone-pilot/domain/api/privacy-policy';
import { Linking } from 'react-native';
import { showAlert } from './dialogs';

/** Opens `url` in the browser, or shows it if the device has none. */
export function openWebPage(url: string): void {
  Linking.openURL(url).catch(() => showAlert("Couldn't open the link", url));
}

export function openPrivacyPolicy(apiUrl: string): void {
  openWebPage(new URL(PRIVACY_POLICY_PATH, apiUrl).href);
}
