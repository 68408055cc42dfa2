import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '../fileStore';

function createParentDirectory(file: File) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function createNativeFileStore(): FileStore {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,

    // `Directory.list` blocks JavaScript and allocates a native object for each file.
    listFileNames: async (directoryUri) =>
      new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [],

    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    // `File.md5` blocks JavaScript while it reads the file.
    async calculateHash(uri) {
      const info = await getInfoAsync(uri, { md5: true });
      if (!info.exists || !info.md5) throw new Error(`No MD5 digest is available for uri ${uri}`);
      return info.md5;
    },

    readText: async (uri) => new File(uri).text(),

    readBase64: async (uri) => new File(uri).base64(),

    async readBytes(uri, offset, length) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    async writeText(uri, text) {
      // `File.write` writes in place, so an interruption would leave partial content.
      const temporaryFile = new File(`${uri}.tmp`);
      createParentDirectory(temporaryFile);
      temporaryFile.write(text);
      await temporaryFile.move(new File(uri), { overwrite: true });
    },

    async appendBytes(uri, bytes) {
      const file = new File(uri);
      if (!file.exists) file.create({ intermediates: true });
      // On a full disk, `File.write` with `append` raises an Objective-C exception on iOS and can
      // write only part of the bytes on Android. A handle reports the error on both.
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    async moveFile(sourceUri, destinationUri) {
      const destination = new File(destinationUri);
      createParentDirectory(destination);
      await new File(sourceUri).move(destination, { overwrite: true });
    },

    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },

    async deleteDirectory(directoryUri) {
      const directory = new Directory(directoryUri);
      if (directory.exists) directory.delete();
    },
  };
}
