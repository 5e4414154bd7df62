export { default } from './Stand';
