export { default } from './HistoryRow';
