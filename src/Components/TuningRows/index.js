export { default } from './TuningRows';
