export { default } from './PathSoFar';
