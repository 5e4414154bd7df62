export { default } from './DataRows';
