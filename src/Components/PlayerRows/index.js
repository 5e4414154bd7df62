export { default } from './PlayerRows';
