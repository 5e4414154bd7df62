export { default } from './SessionLayout';
