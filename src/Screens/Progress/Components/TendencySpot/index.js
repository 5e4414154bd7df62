export { default, MARKS } from './TendencySpot';
