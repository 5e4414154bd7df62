export { default } from './Homework';
