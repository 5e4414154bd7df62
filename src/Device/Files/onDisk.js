import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file or a folder, if it is there. */
export async function remove(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
