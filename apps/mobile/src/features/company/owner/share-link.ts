import { Share } from 'react-native';

export const SHARE_LINK_LABEL = 'Share link';

export async function shareLink(text: string, url: string): Promise<void> {
  // Android ignores the `url` option, so the link is part of the message.
  await Share.share({ message: `${text} ${url}` });
}
