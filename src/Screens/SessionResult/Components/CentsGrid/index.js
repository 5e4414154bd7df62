export { default } from './CentsGrid';
