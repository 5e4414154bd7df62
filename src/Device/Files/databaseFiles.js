import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { remove } from './onDisk';

// SQLite keeps unfinished writes beside a database, under these endings.
const ENDINGS = ['', '-journal', '-wal', '-shm'];
const ASIDE = 'damaged';

/** Where the SQLite library keeps a database of that name. */
function pathOf(name) {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase/${name}`
    : DocumentDirectoryPath.replace(/files$/, `databases/${name}`);
}

export async function deleteDatabase(name) {
  for (const ending of ENDINGS) {
    await remove(pathOf(name + ending));
  }
}

export async function moveDatabase(from, to) {
  for (const ending of ENDINGS) {
    if (await exists(pathOf(from + ending))) {
      await moveFile(pathOf(from + ending), pathOf(to + ending));
    }
  }
}

export async function setAside(name) {
  await mkdir(pathOf(ASIDE));
  await moveDatabase(name, `${ASIDE}/${Date.now()}.db`);
}

export function deleteSetAside() {
  return remove(pathOf(ASIDE));
}
