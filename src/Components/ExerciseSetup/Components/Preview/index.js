export { default } from './Preview';
