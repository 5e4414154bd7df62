export { default } from './Pace';
