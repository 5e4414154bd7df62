export { default } from './Paywall';
