export { default } from './Touchable';
