import { dirname } from 'node:path';

import { crossBridge, nativeError } from './bridge';

/** The part of ReactNativeFs's native half that the speaker uses. */
export function createDisk() {
  const folders = new Set();
  const disk = {
    /** Buffers by path. */
    files: new Map(),
    freeBytes: Infinity,

    module: {
      getConstants: () => ({ CachesDirectoryPath: '/caches' }),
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
        const doomed = [...disk.files.keys()].filter(
          (file) => file === path || file.startsWith(`${path}/`),
        );
        if (!folders.delete(path) && doomed.length === 0) {
          throw nativeError('ENOENT');
        }
        doomed.forEach((file) => disk.files.delete(file));
      },
    },
  };
  return disk;
}
