export { default } from './Segments';
