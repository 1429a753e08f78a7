/** Returns components/photos/images with `createThumbnails` memoized: it takes 0.5 s in Jest. */
export function createImagesMock() {
  const images = jest.requireActual('../../../components/photos/images');
  const thumbnailsByPhoto = {};
  return {
    ...images,
    createThumbnails(photoBase64) {
      thumbnailsByPhoto[photoBase64] ??= images.createThumbnails(photoBase64);
      return thumbnailsByPhoto[photoBase64];
    },
  };
}
