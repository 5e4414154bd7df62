export { default } from './ChoiceRow';
