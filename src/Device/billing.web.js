import { createBilling } from './InAppBilling/createBilling';
import { createStandIn } from './InAppBilling/createStandIn';

/** See billing.js. A browser has no store. */
export const isStandIn = true;

// Outlives a reload, as a purchase would. End-to-end tests write it too.
const KEY = 'billingStandIn';

const store = createStandIn({
  load: () => JSON.parse(localStorage.getItem(KEY)),
  save: (state) => localStorage.setItem(KEY, JSON.stringify(state)),
});

export const {
  getProducts,
  purchase,
  restore,
  getEntitlement,
  onEntitlementChange,
} = createBilling(store);
