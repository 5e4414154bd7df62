export { default } from './Needle';
