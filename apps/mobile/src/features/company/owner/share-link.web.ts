import { showAlert } from '../../../platform/dialogs';

export const SHARE_LINK_LABEL = 'Copy link';

/** Copies the link, since several desktop browsers have no share sheet. */
export async function shareLink(_text: string, url: string): Promise<void> {
  await navigator.clipboard.writeText(url);
  showAlert('Link copied', 'Paste it into a message to your pilots.');
}
