import { fileInMemory } from '../../../Device/Files/fileInMemory.js';
import { readMusicXml } from '../readMusicXml.js';
import { bytesOf } from './writeMusicXml.js';

/** The piece in some text or bytes. */
export function read(content, options) {
  return readMusicXml(fileInMemory(bytesOf(content)), options);
}
