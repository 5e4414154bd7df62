import { createBilling } from '../InAppBilling/createBilling';
import { fakeBilling } from '../testing/fakeDevice';

export const isStandIn = true;

export const {
  getProducts,
  purchase,
  restore,
  getEntitlement,
  onEntitlementChange,
} = createBilling(fakeBilling);
