export { default } from './Path';
