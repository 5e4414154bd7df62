export { default } from './Suggestion';
