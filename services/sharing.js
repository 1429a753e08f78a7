import { Linking, Share } from 'react-native';

/** Passes content to other apps. */
export const sharing = {
  /** Android drops the `url` field, so links belong in `message`. */
  shareText: (message) => Share.share({ message }),
  openUrl: (url) => Linking.openURL(url),
};
