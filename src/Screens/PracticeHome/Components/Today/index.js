export { default } from './Today';
