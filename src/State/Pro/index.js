export { useIsPro } from './entitlement';
export { useProducts, useBilling } from './useBilling';
