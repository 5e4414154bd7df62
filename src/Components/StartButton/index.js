export { default } from './StartButton';
