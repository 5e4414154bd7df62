export { default } from './EditDialog';
