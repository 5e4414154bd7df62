export { default } from './LoadingState';
