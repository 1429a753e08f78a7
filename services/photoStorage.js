import { Directory, File, Paths } from 'expo-file-system';

const PARTIAL_FILE_NAME = 'partial.tmp';

/** Returns the photo file service. Contents are base64. `writeFile` calls must not overlap. */
export function createPhotoStorage() {
  const directory = new Directory(Paths.document, 'photos');
  const getFile = (fileName) => new File(directory, fileName);

  async function deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  }

  /** `File.write` is not atomic, so this writes PARTIAL_FILE_NAME and renames it to `fileName`. */
  async function writeFile(fileName, base64) {
    directory.create({ idempotent: true });
    try {
      const partialFile = getFile(PARTIAL_FILE_NAME);
      partialFile.write(base64, { encoding: 'base64' });
      await partialFile.move(getFile(fileName), { overwrite: true });
    } finally {
      await deleteFile(PARTIAL_FILE_NAME);
    }
  }

  return {
    getFileUri: (fileName) => getFile(fileName).uri,
    hasFile: async (fileName) => getFile(fileName).exists,
    // Unlike `list`, `info` does not construct a native object for each file.
    listFileNames: async () => (directory.exists ? directory.info().files : []),
    readFile: async (fileName) => getFile(fileName).base64(),
    writeFile,
    deleteFile,
  };
}
