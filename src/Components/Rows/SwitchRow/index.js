export { default } from './SwitchRow';
