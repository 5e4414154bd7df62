import { unzipSync } from 'fflate';
import { dirname } from 'node:path';

import { EMITTER, nativeError } from './bridge';

// The picker's URIs are percent-encoded, which a space brings out.
const CACHES = '/My Phone/caches';
const INBOX = '/My Phone/tmp/inbox';

/**
 * The native halves of the document picker, the zip library and the file
 * system, as an import uses them. Pass `modules` to `startPhone`.
 */
export function createDocuments(platform) {
  const files = new Map();
  const folders = new Map();
  const within = (path) =>
    [...files.keys(), ...folders.keys()].filter((name) =>
      `${name}/`.startsWith(`${path}/`),
    );
  let copyCount = 0;

  function bytesAt(path) {
    if (!files.has(path)) {
      throw nativeError('ENOENT');
    }
    return files.get(path);
  }

  function entriesOf(path) {
    try {
      return Object.entries(unzipSync(bytesAt(path)));
    } catch {
      throw nativeError('ERR_CORRUPT_ARCHIVE');
    }
  }

  const ReactNativeFs = {
    getConstants: () => ({
      CachesDirectoryPath: CACHES,
      DocumentDirectoryPath: '/documents',
    }),
    exists: async (path) => within(path).length > 0,
    mkdir: async (path, options) => folders.set(path, options),
    stat: async (path) => ({ size: bytesAt(path).length }),
    async read(path, length, position) {
      const bytes = bytesAt(path).subarray(position, position + length);
      if (bytes.length === 0) {
        throw nativeError('EUNSPECIFIED', 'Android fails at the end of a file');
      }
      return Buffer.from(bytes).toString('base64');
    },
    async appendFile(path, base64) {
      const before = files.get(path) ?? Buffer.alloc(0);
      files.set(path, Buffer.concat([before, Buffer.from(base64, 'base64')]));
    },
    async moveFile(from, to) {
      if (!folders.has(dirname(to))) {
        throw nativeError('ENOENT');
      }
      files.set(to, bytesAt(from));
      files.delete(from);
    },
    async unlink(path) {
      if (within(path).length === 0) {
        throw nativeError('ENOENT');
      }
      within(path).forEach(
        (name) => files.delete(name) || folders.delete(name),
      );
    },
  };

  const RNDocumentPicker = {
    async pick() {
      if (!documents.choice) {
        throw nativeError('OPERATION_CANCELED');
      }
      const { name, bytes, size = bytes.length } = documents.choice;
      if (platform === 'android') {
        return [{ name, size, uri: 'content://provider/1', type: 'a/b' }];
      }
      files.set(`${INBOX}/${name}`, bytes);
      return [{ name, size, uri: encodeURI(`file://${INBOX}/${name}`) }];
    },
    // Android asks for the place in this call, and iOS in the next.
    saveDocument: async (options) => options,
    async writeDocuments({ sourceUris: [uri], fileName }) {
      if (!documents.choice) {
        throw nativeError('OPERATION_CANCELED');
      }
      const bytes = bytesAt(decodeURI(uri).replace('file://', ''));
      documents.saved = { name: fileName, bytes };
      return [{ uri, error: documents.choice.copyError ?? null }];
    },
    async keepLocalCopy({ files: [{ fileName }] }) {
      const { name, bytes, copyError } = documents.choice;
      if (copyError) {
        return [{ status: 'error', copyError }];
      }
      const folder = `${CACHES}/${copyCount++}`;
      folders.set(folder);
      files.delete(`${INBOX}/${name}`);
      files.set(`${folder}/${fileName}`, bytes);
      const localUri = encodeURI(`file://${folder}/${fileName}`);
      return [{ status: 'success', localUri }];
    },
  };

  const RNZipArchive = {
    ...EMITTER,
    listContents: async (path) =>
      entriesOf(path).map(([name, { length }]) => ({
        path: name,
        size: length,
        isDirectory: name.endsWith('/'),
      })),
    unzip: async (path, target, charset, wanted) =>
      entriesOf(path)
        .filter(([name]) => wanted?.includes(name) ?? true)
        .forEach(([name, bytes]) => {
          documents.unpacked.push(name);
          files.set(`${target}/${name}`, bytes);
        }),
  };

  const documents = {
    /** What the picker returns: {name, bytes, size?, copyError?}, or null. */
    choice: null,
    /** The last file that was saved: {name, bytes}. */
    saved: null,
    /** Bytes by path. */
    files,
    /** The options that each folder was made with, by path. */
    folders,
    /** The names of the entries that have been unpacked. */
    unpacked: [],
    modules: { ReactNativeFs, RNDocumentPicker, RNZipArchive },
  };
  return documents;
}
