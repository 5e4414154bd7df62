export { default } from './SubscriptionRows';
