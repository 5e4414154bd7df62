export { default } from './DayLine';
