import { createBilling } from './Store/createBilling';
import { createNativeStore } from './Store/createNativeStore';

/** Whether purchases are make-believe, which the paywall then says. */
export const isStandIn = __DEV__;

// Metro drops the branch, and with it the stand-in, from a release bundle.
const store = __DEV__
  ? require('./Store/createStandIn').createStandIn()
  : createNativeStore();

export const {
  getProducts,
  purchase,
  restore,
  getEntitlement,
  onEntitlementChange,
} = createBilling(store);
