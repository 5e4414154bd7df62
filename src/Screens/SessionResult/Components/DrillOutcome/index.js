export { default } from './DrillOutcome';
