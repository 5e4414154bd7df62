export { default } from './ChartOverview';
