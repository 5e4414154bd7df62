import { HALF_POSITION } from '../../../Model/Instruments/positions';

const NUMERALS = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');

/** A position as it is printed: "½", "III", or the bass's "II/III". */
export function numeralOf(position) {
  return position === HALF_POSITION
    ? '½'
    : NUMERALS.slice(Math.floor(position) - 1, Math.ceil(position)).join('/');
}
