export { default } from './Repair';
