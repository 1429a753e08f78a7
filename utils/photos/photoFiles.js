// A file name contains only the photo's `id`, from which `createRecoveredEntry` rebuilds an entry.

const FILE_NAME_PATTERN = /^upyonder-(\d{1,14})\./;

/** Returns the names of the files of the photo with `id`, which is its capture time in epoch ms. */
export function getFileNames(id) {
  return {
    photo: `upyonder-${id}.jpg`,
    thumbnail: `upyonder-${id}.thumbnail.jpg`,
    nightThumbnail: `upyonder-${id}.night.png`,
  };
}

/** Returns the distinct photo ids in `fileNames`, ignoring the names of other files. */
export function listPhotoIds(fileNames) {
  const ids = fileNames.map((fileName) => FILE_NAME_PATTERN.exec(fileName)?.[1]);
  return [...new Set(ids.filter(Boolean))];
}
