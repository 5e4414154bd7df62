export { default } from './Meter';
