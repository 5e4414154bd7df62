import { WaveFile } from 'wavefile';

import { encodeSamples, wavOf } from './wav.js';

const wav = wavOf(8000, 6, () =>
  [
    [0.5, -0.5, 0],
    [2, -2, 1],
  ].map(encodeSamples),
);

test('parts join as text into a file that another reader takes', () => {
  const file = new WaveFile(Buffer.from([...wav].join(''), 'base64'));
  expect(file.fmt).toMatchObject({
    audioFormat: 1,
    numChannels: 1,
    sampleRate: 8000,
    byteRate: 16000,
    bitsPerSample: 16,
  });
  expect([...file.getSamples()]).toEqual([
    16383, -16383, 0, 32767, -32767, 32767,
  ]);
});

test('a Wav can be read again', () => {
  expect([...wav]).toEqual([...wav]);
});
