export { loadSound } from '../testing/fakeSpeaker';
