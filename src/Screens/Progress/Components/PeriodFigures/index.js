export { default } from './PeriodFigures';
