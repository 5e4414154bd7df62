export { default } from './Charts';
