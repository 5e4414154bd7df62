import { deviceError } from '../deviceError';

/**
 * Makes a platform's audio input safe to share. Opening and closing never
 * overlap, a new start takes the input from its last owner without a word,
 * and an owner hears nothing once it has stopped or been interrupted.
 *
 * @param openInput `({onChunk, onInterrupted})`, resolving to
 *   `{sampleRate, output, close()}`.
 * @returns The platform's `startMicrophone`.
 */
export function exclusiveMicrophone(openInput) {
  let owner = null;
  let input = null;
  let lastStep = Promise.resolve();

  function inTurn(step) {
    const result = lastStep.then(step);
    lastStep = result.catch(() => {});
    return result;
  }

  async function closeInput() {
    const closing = input;
    input = null;
    await closing?.close();
  }

  return function startMicrophone({ onChunk, onInterrupted }) {
    const claim = {};
    let hasStarted = false;
    let earlyInterruption = null;
    owner = claim;

    function stop() {
      if (owner !== claim) {
        return lastStep;
      }
      owner = null;
      inTurn(closeInput);
      return lastStep;
    }

    function deliver(samples) {
      if (owner === claim && hasStarted) {
        onChunk(samples);
      }
    }

    function interrupt(reason) {
      if (!hasStarted) {
        earlyInterruption = reason;
      } else if (owner === claim) {
        stop();
        onInterrupted?.(reason);
      }
    }

    return inTurn(async function open() {
      await closeInput();
      input = await openInput({ onChunk: deliver, onInterrupted: interrupt });
      if (earlyInterruption) {
        await closeInput();
        throw deviceError('unavailable', earlyInterruption);
      }
      hasStarted = true;
      return { sampleRate: input.sampleRate, output: input.output, stop };
    });
  };
}
