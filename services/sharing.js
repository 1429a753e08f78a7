import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share, TurboModuleRegistry } from 'react-native';

const JPEG_MIME_TYPE = 'image/jpeg';

/**
 * On Android, react-native-share can expose only files in the cache. The receiving app may read the
 * copy after the sheet has closed, so it is deleted only by the next call.
 */
async function copyToCache(fileUri) {
  const directory = new Directory(Paths.cache, 'share');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(fileUri);
  const copy = new File(directory, file.name);
  await file.copy(copy);
  return copy.uri;
}

/** Opens the share sheet with the JPEG at `fileUri` and `message`. Resolves if it is cancelled. */
async function sharePhoto({ fileUri, message }) {
  // Expo Go lacks this native module, and importing react-native-share throws without it.
  if (!TurboModuleRegistry.get('RNShare')) {
    await shareAsync(fileUri, { mimeType: JPEG_MIME_TYPE, UTI: 'public.jpeg' });
    return;
  }
  const shareSheet = require('react-native-share').default;
  const url = await copyToCache(fileUri);
  await shareSheet.open({ url, message, type: JPEG_MIME_TYPE, failOnCancel: false });
}

/** Passes content to other apps. */
export const sharing = {
  /** `Share.share` ignores `url` on Android, so `message` must contain any link. */
  shareText: (message) => Share.share({ message }),
  sharePhoto,
  openUrl: (url) => Linking.openURL(url),
};
