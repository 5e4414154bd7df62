export { default } from './Metronome';
