export { default } from './ScaleSetup';
