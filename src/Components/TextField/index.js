export { default } from './TextField';
