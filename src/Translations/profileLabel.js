/** "Anna · Violin", or the instrument alone for a profile without a name. */
export function profileLabel({ name, instrument }, t) {
  return [name, t(`common.instruments.${instrument}`)]
    .filter(Boolean)
    .join(' · ');
}
