export { default } from './NotSaved';
