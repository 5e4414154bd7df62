export { default } from './LastRun';
