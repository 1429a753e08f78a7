import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;
const READABLE_MEDIA_TYPES = [];

/** The device's gallery, which the app adds to and never reads. */
export const mediaLibrary = {
  /** Resolves to whether the app may add photos. */
  async requestWriteAccess() {
    return (await requestPermissionsAsync(IS_WRITE_ONLY, READABLE_MEDIA_TYPES)).granted;
  },
  /** The photo goes in no album, because an album needs read access. */
  addPhoto: (fileUri) => Asset.create(fileUri),
};
