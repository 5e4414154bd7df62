export { default } from './StringsFirst';
