import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { listContents, unzip } from 'react-native-zip-archive';

import { MAX_FILE_BYTES } from '../Model/MusicXml/refusal';
import { deviceError } from './deviceError';
import { remove, sourceAt } from './Files/onDisk';

// Only names are stored, because iOS moves the app's folder with each update.
const IMPORTS = `${DocumentDirectoryPath}/imports`;
// Holds the file being read or saved, or what is left if the app died then.
const WORK = `${CachesDirectoryPath}/importing`;

function pathOf(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Copies a picked file to `picked` in a new folder, which it returns. */
async function copyToCache(uri, temporary) {
  await remove(WORK);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw deviceError('cannotCopy', copy.copyError);
  }
  // The picker's own folder has a random name, which no later run could find.
  const pickerFolder = pathOf(copy.localUri).replace(/\/picked$/, '');
  const folder = `${WORK}/${pickerFolder.split('/').pop()}`;
  temporary.push(pickerFolder, folder);
  await mkdir(folder);
  await moveFile(`${pickerFolder}/picked`, `${folder}/picked`);
  await remove(pickerFolder);
  return folder;
}

async function openPicked({ uri, size }, temporary, maxBytes) {
  if (size > maxBytes) {
    return { size };
  }
  const folder = await copyToCache(uri, temporary);
  const path = `${folder}/picked`;
  let unpackCount = 0;
  return {
    ...(await sourceAt(path)),
    listEntries: async () =>
      (await listContents(path)).filter(({ isDirectory }) => !isDirectory),
    async unpack(entry) {
      const target = `${folder}/unpacked-${unpackCount++}`;
      await unzip(path, target, { entries: [entry.path] });
      // Android would take a name with a colon in it for a URI.
      await moveFile(`${target}/${entry.path}`, `${target}.xml`);
      return sourceAt(`${target}.xml`);
    },
    async keep(name) {
      await mkdir(IMPORTS, { NSURLIsExcludedFromBackupKey: true });
      await moveFile(path, `${IMPORTS}/${name}`);
    },
  };
}

/**
 * Lets the player pick a file of any type, since neither system reliably
 * knows MusicXML's. Of one over `maxBytes`, only the size is read.
 * @returns {Promise<?{name, open, discard}>} Null if they back out. `open()`
 *   gives a file for `readMusicXml`, with `keep(name)` to store it. `discard()`
 *   removes every temporary copy, and must follow in any case.
 */
export async function pickFile(maxBytes = MAX_FILE_BYTES) {
  let picked;
  try {
    [picked] = await pick({ type: types.allFiles });
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
  // iOS hands over a copy of its own; Android a content URI.
  const temporary = Platform.OS === 'ios' ? [pathOf(picked.uri)] : [];
  return {
    name: picked.name ?? 'MusicXML',
    open: () => openPicked(picked, temporary, maxBytes),
    discard: () => Promise.all(temporary.map(remove)),
  };
}

/** As `pickFile`, for a file that is only read, a part at a time. */
export const pickLargeFile = pickFile;

/**
 * Begins a text file for the player to save.
 * @returns {Promise<{append, save, discard}>} `save()` shows the system's
 *   dialog, and resolves to false if they back out. `discard()` removes the
 *   temporary copy, and must follow in any case.
 */
export async function createTextFile(fileName) {
  await remove(WORK);
  await mkdir(WORK);
  const path = `${WORK}/${fileName}`;
  return {
    append: (text) => appendFile(path, text, 'utf8'),
    async save() {
      try {
        const [{ error }] = await saveDocuments({
          sourceUris: [encodeURI(`file://${path}`)],
          fileName,
          mimeType: 'application/octet-stream',
          copy: true,
        });
        if (error) {
          throw deviceError('cannotCopy', error);
        }
        return true;
      } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
          return false;
        }
        throw error;
      }
    },
    discard: () => remove(WORK),
  };
}

/** Deletes a file stored by `keep`, if it is there. */
export function deleteKeptFile(name) {
  return remove(`${IMPORTS}/${name}`);
}

/** Deletes every file stored by `keep`, and any leftover of an import. */
export async function deleteKeptFiles() {
  await remove(WORK);
  await remove(IMPORTS);
}
