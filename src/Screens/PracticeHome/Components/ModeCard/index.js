export { default } from './ModeCard';
