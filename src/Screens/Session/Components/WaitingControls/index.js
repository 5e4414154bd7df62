export { default } from './WaitingControls';
