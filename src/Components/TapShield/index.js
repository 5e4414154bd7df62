export { default, shieldTaps } from './TapShield';
