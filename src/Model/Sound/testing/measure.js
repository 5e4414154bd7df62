/** The amplitude of one frequency in a stretch of decoded sound. */
export function amplitudeAt({ samples, sampleRate }, hz, fromMs, toMs) {
  const first = Math.round((fromMs * sampleRate) / 1000);
  const length = Math.round(((toMs - fromMs) * sampleRate) / 1000);
  const { sin, cos, PI } = Math;
  let re = 0;
  let im = 0;
  for (let i = 0; i < length; i++) {
    const value = samples[first + i] * sin((PI * i) / length) ** 2;
    re += value * cos((2 * PI * hz * i) / sampleRate);
    im += value * sin((2 * PI * hz * i) / sampleRate);
  }
  return (4 * Math.hypot(re, im)) / length;
}

/** The clicks in otherwise silent sound: when each begins, and its peak. */
export function clicksIn({ samples, sampleRate }) {
  const gap = sampleRate / 100;
  const clicks = [];
  let last = -Infinity;
  for (let i = 0; i < samples.length; i++) {
    if (samples[i] !== 0) {
      if (i - last > gap) {
        clicks.push({ ms: (1000 * i) / sampleRate, peak: 0 });
      }
      const click = clicks[clicks.length - 1];
      click.peak =
        samples[i] > click.peak
          ? samples[i]
          : -samples[i] > click.peak
            ? -samples[i]
            : click.peak;
      last = i;
    }
  }
  return clicks;
}
