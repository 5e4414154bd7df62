import wavefile from 'wavefile';

/** Reads a Wav with an independent parser, part by part as a phone writes it. */
export function decodeWav(wav) {
  const parts = Array.from(wav, (part) => Buffer.from(part, 'base64'));
  const file = new wavefile.WaveFile(Buffer.concat(parts));
  const pcm = new Int16Array(new Uint8Array(file.data.samples).buffer);
  const samples = new Float32Array(pcm.length);
  for (let i = 0; i < pcm.length; i++) {
    samples[i] = pcm[i] / 32767;
  }
  return { sampleRate: file.fmt.sampleRate, samples };
}
