export { default } from './Rows';
