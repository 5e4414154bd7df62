export { default } from './BelowFold';
