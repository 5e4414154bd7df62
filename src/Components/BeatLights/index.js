export { default } from './BeatLights';
