export { default } from './HelpButton';
