// Small MusicXML documents for tests and benchmarks.
import { strToU8, zipSync } from 'fflate';

/**
 * A <note>. Durations are in divisions, of which `score` has 12 a quarter.
 * @param {?string} pitch Such as 'F#4'; null for a rest.
 * @param {string} [more] Further children.
 */
export function note(pitch, duration = 12, more = '') {
  const [, step, sign, octave] = /^(.)([#b]?)(\d)$/.exec(pitch) ?? [];
  const alter = sign ? `<alter>${sign === '#' ? 1 : -1}</alter>` : '';
  const sound = pitch
    ? `<pitch><step>${step}</step>${alter}<octave>${octave}</octave></pitch>`
    : '<rest/>';
  return `<note>${sound}<duration>${duration}</duration>${more}</note>`;
}

/** Quarter notes, from pitches separated by spaces. */
export function quarters(pitches) {
  return pitches
    .split(' ')
    .map((pitch) => note(pitch))
    .join('');
}

export function backup(duration) {
  return `<backup><duration>${duration}</duration></backup>`;
}

export function attributes(children) {
  return `<attributes>${children}</attributes>`;
}

export function time(beats, beatType) {
  return `<time><beats>${beats}</beats><beat-type>${beatType}</beat-type></time>`;
}

export const DIVISIONS = attributes('<divisions>12</divisions>');
export const TIE = '<tie type="start"/>';

/**
 * A partwise score.
 * @param {Object<string, string[]>} parts The content of each bar, by part name.
 */
export function score(parts, { title = 'Test', firstBar = 1 } = {}) {
  const names = Object.keys(parts);
  const listed = names.map(
    (name, index) =>
      `<score-part id="P${index + 1}"><part-name>${name}</part-name></score-part>`,
  );
  const written = names.map((name, index) => {
    const bars = parts[name].map(
      (bar, place) =>
        `<measure number="${firstBar + place}">${place ? '' : DIVISIONS}${bar}</measure>`,
    );
    return `<part id="P${index + 1}">\n${bars.join('\n')}\n</part>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<score-partwise version="4.0">
<work><work-title>${title}</work-title></work>
<part-list>${listed.join('')}</part-list>
${written.join('\n')}
</score-partwise>
`;
}

/** Two bars for violin and viola, whose C3 is below the violin. */
export const DUO = score(
  {
    Violin: [`<sound tempo="120"/>${quarters('G4 A4 B4 C5')}`, note('D5', 48)],
    Viola: [quarters('C3 G3 A3 B3'), note('D4', 48)],
  },
  { title: 'Petit duo à deux' },
);

/** A score of nearly `length` characters that repeats one bar. */
export function longScore(length, bar = quarters('G4 A4 B4 C5')) {
  const barLength = `<measure number="99999">${bar}</measure>\n`.length;
  const count = Math.floor((length - 400) / barLength);
  return score({ Violin: Array(count).fill(bar) }, { title: 'Long' });
}

/** Text as UTF-8; bytes as they are. */
export function bytesOf(content) {
  return typeof content === 'string' ? strToU8(content) : content;
}

/** A zip archive of texts or bytes by path. */
export function archive(files) {
  const entries = Object.entries(files);
  return zipSync(
    Object.fromEntries(entries.map(([path, text]) => [path, bytesOf(text)])),
    { mtime: '2020-01-02' },
  );
}

/** A regular .mxl file, with any `others` beside the score. */
export function mxl(xml, path = 'score.xml', others = {}) {
  return archive({
    'META-INF/container.xml': `<container><rootfiles><rootfile full-path="${path}"/></rootfiles></container>`,
    ...others,
    [path]: xml,
  });
}
