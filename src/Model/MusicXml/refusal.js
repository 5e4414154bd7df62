const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 5 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 30 * MEGABYTE;

/** Why a file can be refused. The screens translate these names. */
export const REFUSALS = {
  empty: 'the file is empty',
  tooLarge: 'the file is larger than 5 MB',
  cutOff: 'the file ends early',
  malformed: 'the XML is damaged',
  tooDeep: 'the XML is nested too deeply',
  entities: 'the file declares entities that are not plain text',
  notMusicXml: 'the file is not a MusicXML score',
  badValue: 'a pitch or a duration is not valid',
  tooComplex: 'the score is larger than any real piece',
  noParts: 'the score has no parts',
  noNotes: 'the score has no pitched notes',
  badArchive: 'the archive is damaged or ends early',
  noScoreInArchive: 'the archive holds no score',
  unpacksTooLarge: 'the archive unpacks to more than 30 MB',
  outOfRange: 'no part is in the range of the instrument',
};

/**
 * The error for a file that cannot be taken.
 * @param {keyof REFUSALS} reason Kept as the error's `refusal`.
 */
export function refusal(reason) {
  return Object.assign(new Error(REFUSALS[reason]), { refusal: reason });
}
