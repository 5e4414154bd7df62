import { takeBacking } from './backingCache';

/**
 * Loops the drone of a plan that waits. No callback follows the stop.
 *
 * @returns {() => void} Stops it, also while it loads.
 */
export function startDrone({ plan, referenceHz, onStart, onFailure }) {
  let isStopped = false;
  let playing = null;

  takeBacking(plan, { referenceHz }).then(
    ({ sound }) => {
      if (isStopped) {
        sound.release();
      } else {
        playing = sound;
        sound.play({ loop: true });
        onStart();
      }
    },
    () => isStopped || onFailure(),
  );

  return function stop() {
    isStopped = true;
    playing?.release();
  };
}
