import { createBilling } from '../Store/createBilling';
import { fakeStore } from '../testing/fakeDevice';

export const isStandIn = true;

export const {
  getProducts,
  purchase,
  restore,
  getEntitlement,
  onEntitlementChange,
} = createBilling(fakeStore);
