export { default } from './RunningSession';
