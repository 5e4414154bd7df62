export { default } from './DeleteSession';
