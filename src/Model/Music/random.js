import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

/**
 * A source of numbers in [0, 1) that is the same for the same integer seed on
 * every platform. The Mersenne Twister, unlike the library's faster
 * generators, starts neighbouring seeds on unrelated numbers.
 */
export function seededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat32(generator);
}
