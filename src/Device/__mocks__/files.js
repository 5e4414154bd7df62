import { fileInMemory } from '../Files/fileInMemory';
import { fakeFiles } from '../testing/fakeFiles';

export async function pickFile() {
  const { choice, kept } = fakeFiles;
  fakeFiles.pickCount += 1;
  if (!choice) {
    return null;
  }
  fakeFiles.temporaryCount += 1;
  return {
    name: choice.name,
    open: async () => ({
      ...fileInMemory(await choice.bytes),
      keep: async (name) => kept.add(name),
    }),
    discard: async () => (fakeFiles.temporaryCount -= 1),
  };
}

export const pickLargeFile = pickFile;

export async function createTextFile(name) {
  let text = '';
  fakeFiles.temporaryCount += 1;
  return {
    append: async (more) => (text += more),
    async save() {
      fakeFiles.saved = { name, bytes: Buffer.from(text) };
      return true;
    },
    discard: async () => (fakeFiles.temporaryCount -= 1),
  };
}

export async function deleteKeptFile(name) {
  fakeFiles.kept.delete(name);
}

export async function deleteKeptFiles() {
  fakeFiles.kept.clear();
}
