export { default } from './DeleteDialog';
