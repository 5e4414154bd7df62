export { default } from './Profiles';
