export { default } from './Contour';
