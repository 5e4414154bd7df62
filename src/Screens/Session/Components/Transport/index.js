export { default } from './Transport';
