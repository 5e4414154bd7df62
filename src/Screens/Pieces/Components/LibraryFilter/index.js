export { default } from './LibraryFilter';
