/** Whether an Output is taken for headphones, until it is heard. */
export function isHeadphones({ kind }) {
  return kind === 'wired' || kind === 'bluetooth';
}
