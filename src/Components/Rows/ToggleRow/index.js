export { default } from './ToggleRow';
