export { default } from './WeakSpots';
