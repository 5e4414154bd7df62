export { default } from './OpenStrings';
