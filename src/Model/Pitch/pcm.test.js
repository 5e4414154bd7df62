import fc from 'fast-check';
import { decodePcm } from './pcm.js';

test('decodes any samples, and drops half a sample', () => {
  fc.assert(
    fc.property(fc.int16Array(), fc.boolean(), (samples, odd) => {
      const bytes = [...new Uint8Array(samples.buffer), ...(odd ? [7] : [])];
      expect(decodePcm(Buffer.from(bytes).toString('base64'))).toEqual(samples);
    }),
    { seed: 1 },
  );
});
