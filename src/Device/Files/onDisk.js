import { exists, read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

/** Deletes a file or a folder, if it is there. */
export async function remove(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** A file as `{size, read(from, length)}`. */
export async function sourceAt(path) {
  const { size } = await stat(path);
  return {
    size: Number(size),
    read: async (from, length) =>
      toByteArray(await read(path, length, from, 'base64')),
  };
}
