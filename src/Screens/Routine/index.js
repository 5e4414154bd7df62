export { default } from './Routine';
