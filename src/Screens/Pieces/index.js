export { default } from './Pieces';
