export { default } from './Tuner';
