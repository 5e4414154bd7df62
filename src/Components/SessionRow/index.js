export { default } from './SessionRow';
