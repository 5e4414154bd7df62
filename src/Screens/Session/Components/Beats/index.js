export { default } from './Beats';
