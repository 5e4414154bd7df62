export { useIsPro } from './entitlement';
export { useProducts, useStore } from './useStore';
