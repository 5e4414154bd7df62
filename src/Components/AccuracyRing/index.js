export { default } from './AccuracyRing';
