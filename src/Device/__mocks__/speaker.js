export { loadSound } from '../testing/fakeSpeaker';

export const LOOP_MS = 2000;
