import { tuningInEffect } from '../Instruments/targetPitch.js';

/**
 * The params that settle what the player listens for. Against a drone the ear
 * finds pure thirds, so just tuning is proposed in place of the player's own.
 *
 * @param {{instrument: string, tuning?: string}} settings
 * @param {{key: string, mode: string, drone?: boolean, byEar?: boolean,
 *   tuning?: string}} wanted
 */
export function earChoices({ instrument, tuning: own }, wanted) {
  const { key, mode, drone = false, byEar = false } = wanted;
  const usual = drone && mode !== 'chromatic' ? 'just' : own;
  const tuning = wanted.tuning ?? usual;
  return {
    drone,
    byEar,
    tuning: tuningInEffect(instrument, { tuning, key, mode }),
  };
}
