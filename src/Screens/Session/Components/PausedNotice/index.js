export { default } from './PausedNotice';
