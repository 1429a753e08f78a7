import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;
const READABLE_MEDIA_TYPES = [];

/** Write-only access to the device's gallery. */
export const mediaLibrary = {
  /** Resolves to true if the write permission is granted. */
  async requestWriteAccess() {
    return (await requestPermissionsAsync(IS_WRITE_ONLY, READABLE_MEDIA_TYPES)).granted;
  },
  /** Passes no album to `Asset.create`, because an album requires the read permission. */
  addPhoto: (fileUri) => Asset.create(fileUri),
};
