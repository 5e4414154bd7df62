export { default } from './PracticeHome';
