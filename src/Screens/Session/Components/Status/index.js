export { default } from './Status';
