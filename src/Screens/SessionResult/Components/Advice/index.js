export { default } from './Advice';
