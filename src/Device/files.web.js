// The browser keeps only the parsed score, in the database, and no file.
import { MAX_FILE_BYTES } from '../Model/MusicXml/refusal';
import { fileInMemory } from './Files/fileInMemory';

async function doNothing() {}

function choose() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.musicxml,.xml,.mxl';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function open(file) {
  if (file.size > MAX_FILE_BYTES) {
    return { size: file.size };
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { ...fileInMemory(bytes), keep: doNothing };
}

/** See files.js. */
export async function pickFile() {
  const file = await choose();
  return file
    ? { name: file.name, open: () => open(file), discard: doNothing }
    : null;
}

export { doNothing as deleteKeptFile, doNothing as deleteKeptFiles };
