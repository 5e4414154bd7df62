import { dirname } from 'node:path';

import { crossBridge, nativeError } from './bridge';

/** The part of ReactNativeFs's native half that speaker and database use. */
export function createDisk() {
  const folders = new Set();
  const disk = {
    /** Buffers by path. */
    files: new Map(),
    /** The SQLite module's files, by path. */
    databases: new Map(),
    freeBytes: Infinity,

    module: {
      getConstants: () => ({
        CachesDirectoryPath: '/caches',
        DocumentDirectoryPath: '/app/files',
        LibraryDirectoryPath: '/library',
      }),
      exists: async (path) => folders.has(path) || disk.databases.has(path),
      async moveFile(from, to) {
        disk.databases.set(to, disk.databases.get(from));
        disk.databases.delete(from);
      },
      async mkdir(path) {
        await crossBridge();
        folders.add(path);
      },
      async appendFile(path, base64) {
        await crossBridge();
        const bytes = Buffer.from(base64, 'base64');
        if (!folders.has(dirname(path))) {
          throw nativeError('ENOENT');
        }
        const before = disk.files.get(path) ?? Buffer.alloc(0);
        disk.files.set(path, Buffer.concat([before, bytes]));
        if (bytes.length > disk.freeBytes) {
          throw nativeError('ENOSPC');
        }
      },
      async unlink(path) {
        await crossBridge();
        const doomed = [...disk.files.keys(), ...disk.databases.keys()].filter(
          (file) => file === path || file.startsWith(`${path}/`),
        );
        if (!folders.delete(path) && doomed.length === 0) {
          throw nativeError('ENOENT');
        }
        doomed.forEach(
          (file) => disk.files.delete(file) || disk.databases.delete(file),
        );
      },
    },
  };
  return disk;
}
