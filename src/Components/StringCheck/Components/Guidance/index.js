export { default } from './Guidance';
