export { default } from './WhoIsPlaying';
