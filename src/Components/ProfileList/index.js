export { default } from './ProfileList';
