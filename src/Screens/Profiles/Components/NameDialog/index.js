export { default } from './NameDialog';
