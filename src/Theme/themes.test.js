import { DARK, LIGHT } from './themes';

const INKS = ['text', 'secondaryText', 'accent', 'inTune', 'near', 'off'];
const GROUNDS = ['background', 'surface', 'fill', 'accentFill', 'inTuneFill'];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('%s text has a contrast of 4.5 on every ground', (_, { colors }) => {
  const pairs = INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground]));
  const faint = [...pairs, ['onAccent', 'accent']].filter(
    ([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5,
  );
  expect(faint).toEqual([]);
});
