export { default } from './TextRow';
