export { default } from './TimingRows';
