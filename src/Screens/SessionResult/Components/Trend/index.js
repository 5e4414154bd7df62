export { default } from './Trend';
