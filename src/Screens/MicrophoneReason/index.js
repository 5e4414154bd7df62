export { default } from './MicrophoneReason';
