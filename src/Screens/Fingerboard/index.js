export { default } from './Fingerboard';
