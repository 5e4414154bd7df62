export { default } from './Stage';
