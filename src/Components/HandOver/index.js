export { default } from './HandOver';
