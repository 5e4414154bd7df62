export { default } from './LinkRow';
