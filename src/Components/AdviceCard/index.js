export { default } from './AdviceCard';
