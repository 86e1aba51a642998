import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

/** A flat directory of text files. A file is visible under its name only when it is complete. */
export function createDeviceFileStore() {
  const directory = new Directory(Paths.cache, 'datasets');

  return {
    async listFileNames() {
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },

    readText: (fileName) => new File(directory, fileName).text(),

    async writeText(fileName, text) {
      directory.create({ idempotent: true, intermediates: true });
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(text);
      temporaryFile.moveSync(new File(directory, fileName), { overwrite: true });
    },

    async deleteFile(fileName) {
      new File(directory, fileName).delete();
    },
  };
}
