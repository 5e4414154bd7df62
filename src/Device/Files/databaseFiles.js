import {
  DocumentDirectoryPath,
  exists as isOnDisk,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { remove as removeFromDisk, sourceAt } from './onDisk';

// SQLite keeps unfinished writes beside a database, under these endings.
const ENDINGS = ['', '-journal', '-wal', '-shm'];
const ASIDE = 'damaged';

/** Where the SQLite library keeps a database of that name. */
function pathOf(name) {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase/${name}`
    : DocumentDirectoryPath.replace(/files$/, `databases/${name}`);
}

export function exists(name) {
  return isOnDisk(pathOf(name));
}

export function openFile(name) {
  return sourceAt(pathOf(name));
}

export async function remove(name) {
  for (const ending of ENDINGS) {
    await removeFromDisk(pathOf(name + ending));
  }
}

export async function move(from, to) {
  for (const ending of ENDINGS) {
    if (await isOnDisk(pathOf(from + ending))) {
      await moveFile(pathOf(from + ending), pathOf(to + ending));
    }
  }
}

export async function setAside(name) {
  await mkdir(pathOf(ASIDE));
  await move(name, `${ASIDE}/${Date.now()}.db`);
}

export function deleteSetAside() {
  return removeFromDisk(pathOf(ASIDE));
}
