export { default, TICKS_WIDTH } from './ChartTicks';
