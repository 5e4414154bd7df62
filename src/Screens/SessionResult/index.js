export { default } from './SessionResult';
