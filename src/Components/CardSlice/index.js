export { default } from './CardSlice';
