export { default } from './PageWithBack';
