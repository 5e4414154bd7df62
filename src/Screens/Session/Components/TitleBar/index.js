export { default } from './TitleBar';
