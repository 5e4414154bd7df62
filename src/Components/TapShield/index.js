export { default, shieldTaps, usePressOnce } from './TapShield';
