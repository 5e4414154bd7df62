export { default } from './StartButton';
export { useRepeatRow } from './useRepeatRow';
