export { default } from './NumberRow';
