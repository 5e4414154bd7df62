export { default } from './TapShield';
