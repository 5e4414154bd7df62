export { default } from './Interlude';
