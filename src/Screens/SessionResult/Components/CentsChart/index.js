export { default } from './CentsChart';
