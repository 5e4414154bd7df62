export { default } from './Figure';
