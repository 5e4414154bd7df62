import { hzToMidi } from '../Music/frequency.js';
import { createFrameSource } from '../Pitch/createFrameSource.js';
import { createToneFinder } from './createToneFinder.js';
import { createTrace } from './createTrace.js';

/**
 * What both scorers share: turns samples into readings, a trace and tones.
 *
 * @param {object} options A scorer's options.
 * @param {function} screen Sees each frame first. It may take away its `hz`,
 *   and returns whether a click disturbs it.
 * @param {function} onHeard Called once the frame is in the trace and tones.
 */
export function createListener(options, screen, onHeard) {
  const { sampleRate, instrument, referenceHz, onReading } = options;
  const source = createFrameSource({ sampleRate, instrument, onFrame });
  const trace = createTrace(source);
  const finder = createToneFinder(trace);

  function onFrame(frame) {
    const clicked = screen(frame);
    const { hz } = frame;
    const cents = hz === null ? NaN : 100 * hzToMidi(hz, referenceHz);
    trace.add(frame, cents, clicked);
    finder.update();
    onReading?.(frame);
    onHeard(frame);
  }

  return { push: source.push, trace, tones: finder.tones };
}
