export { default } from './Section';
