import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

export interface LinkService {
  /** Opens `url` in the app that handles it. Rejects when the device has none. */
  openUrl(url: string): Promise<unknown>;
  /** Shows the system share sheet. Also resolves when the user dismisses it. */
  shareLink(link: { title: string; url: string }): Promise<unknown>;
  /** Like `shareLink`, for plain text. */
  shareText(text: { title: string; message: string }): Promise<unknown>;
}

export const deviceLinks: LinkService = {
  openUrl: openURL,

  // Android shares only `message`.
  shareLink: ({ title, url }) =>
    Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title }),

  shareText: ({ title, message }) => Share.share({ title, message }, { subject: title }),
};
