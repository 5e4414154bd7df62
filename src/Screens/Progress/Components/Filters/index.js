export { default } from './Filters';
