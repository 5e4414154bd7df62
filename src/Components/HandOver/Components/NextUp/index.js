export { default } from './NextUp';
