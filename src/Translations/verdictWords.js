/** "+1 cent", "−23 cents", or with a digit "+12.1 cents" */
export function signedCents(cents, t, format, digits = 0) {
  return t('common.cents', {
    count: Number(Math.abs(cents).toFixed(digits)),
    cents: format.signed(cents, digits),
  });
}

/** "an octave too high" */
export function octavesOff(octaves, t) {
  return t(`session.verdict.${octaves > 0 ? 'octavesHigh' : 'octavesLow'}`, {
    count: Math.abs(octaves),
  });
}

/** "60 ms late" */
export function onsetOff(ms, t, format) {
  return t(`session.verdict.${ms > 0 ? 'lateBy' : 'earlyBy'}`, {
    ms: format.number(Math.abs(ms)),
  });
}
