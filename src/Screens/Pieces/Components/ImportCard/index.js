export { default } from './ImportCard';
