export { default } from './StringCheck';
