export { default } from './Music';
