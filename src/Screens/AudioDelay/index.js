export { default } from './AudioDelay';
