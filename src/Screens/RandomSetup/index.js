export { default } from './RandomSetup';
