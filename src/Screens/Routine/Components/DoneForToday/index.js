export { default } from './DoneForToday';
