export { default } from './Session';
