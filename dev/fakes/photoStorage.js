const KEY_PREFIX = 'photoFile:';

/** Returns a photo storage service whose files are base64 texts in `textsByKey`. */
export function createFakePhotoStorage(scenario, textsByKey) {
  const getContents = (fileName) => textsByKey[KEY_PREFIX + fileName];
  return {
    getFileUri(fileName) {
      const mimeType = fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
      return `data:${mimeType};base64,${getContents(fileName) ?? ''}`;
    },
    hasFile: async (fileName) => getContents(fileName) !== undefined,
    listFileNames: async () =>
      Object.keys(textsByKey)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    async readFile(fileName) {
      const base64 = getContents(fileName);
      if (base64 === undefined) throw new Error(`No such file: fileName=${fileName}`);
      return base64;
    },
    async writeFile(fileName, base64) {
      if (scenario.storage === 'full') {
        throw new Error(`Simulated full storage for fileName=${fileName}`);
      }
      textsByKey[KEY_PREFIX + fileName] = base64;
    },
    async deleteFile(fileName) {
      delete textsByKey[KEY_PREFIX + fileName];
    },
  };
}
