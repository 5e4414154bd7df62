export { default } from './TendencyMap';
