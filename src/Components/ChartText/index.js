export { default, CHART_TEXT_HEIGHT } from './ChartText';
