export { default } from './PickerRow';
