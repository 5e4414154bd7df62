export { loadSound } from '../testing/fakeSpeaker';

export const DEFAULT_DELAY_MS = 0;
