export { default } from './SeriesChart';
export { PERCENT_TICKS, ticksFor } from './ticks';
