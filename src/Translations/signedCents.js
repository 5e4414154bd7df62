/** "+1 cent", "−23 cents" */
export function signedCents(cents, t, format) {
  return t('common.cents', {
    count: Math.round(Math.abs(cents)),
    cents: format.signed(cents),
  });
}
