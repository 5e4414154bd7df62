import { createBilling } from './InAppBilling/createBilling';
import { createNativeBilling } from './InAppBilling/createNativeBilling';

/** Whether purchases are make-believe, which the paywall then says. */
export const isStandIn = __DEV__;

// Metro drops the branch, and with it the stand-in, from a release bundle.
const store = __DEV__
  ? require('./InAppBilling/createStandIn').createStandIn()
  : createNativeBilling();

export const {
  getProducts,
  purchase,
  restore,
  getEntitlement,
  onEntitlementChange,
} = createBilling(store);
