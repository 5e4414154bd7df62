import { deviceError } from '../deviceError';
import { findProduct, PRODUCTS } from './products';

const TIMEOUT_MS = 15000;
const NOT_PRO = { isPro: false, productId: null, expiresAt: null };

function inTime(answer) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(deviceError('timeout')), TIMEOUT_MS);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function expiryOf({ productId, expiresAt }) {
  // Google Play says that a subscription is paid up, but not until when. It
  // cannot run for more than one period from now without renewing.
  const latest = expiresAt ?? Date.now() + findProduct(productId).longestMs;
  // The App Store still lists an expired one while it retries the payment.
  return Math.max(latest, Date.now());
}

function entitlementFrom(purchases) {
  const entitlements = purchases
    .filter(({ productId }) => findProduct(productId))
    .map((purchase) => ({
      isPro: true,
      productId: purchase.productId,
      expiresAt: expiryOf(purchase),
    }));
  return entitlements.sort((a, b) => b.expiresAt - a.expiresAt)[0] ?? NOT_PRO;
}

/**
 * The app's Billing interface, over a phone's store or the stand-in.
 *
 * An entitlement is `{isPro, productId, expiresAt}`, with the time in epoch
 * milliseconds. Calls reject with the code 'timeout', 'cancelled', 'pending'
 * (awaiting approval or payment) or 'failed'. The payment sheet has no timeout.
 */
export function createBilling(store) {
  let askedCount = 0;
  let newest = { turn: 0 };
  const listeners = new Set();

  /** @returns {Promise<{productId, title, price, period}[]>} Never empty. */
  async function getProducts() {
    const ids = PRODUCTS.map(({ productId }) => productId);
    const listed = await inTime(store.getProducts(ids));
    const products = PRODUCTS.flatMap(({ productId, period }) => {
      const found = listed.find((each) => each.productId === productId);
      return found ? [{ ...found, period }] : [];
    });
    if (products.length === 0) {
      throw deviceError('failed', 'The store lists none of the products');
    }
    return products;
  }

  // Checks can overlap, as the app also checks when a payment sheet closes.
  // The one asked last counts, so that a slow, older answer can't remove PRO.
  async function getEntitlement() {
    const turn = ++askedCount;
    const purchases = await inTime(store.getPurchases());
    if (turn > newest.turn) {
      newest = { turn, purchases };
    }
    return entitlementFrom(newest.purchases);
  }

  async function purchase(productId) {
    // Finds out that the store is slow before its payment sheet opens.
    await getProducts();
    await store.purchase(productId);
    // The player has paid, so a check that fails is no failure of the purchase.
    const entitlement = await getEntitlement().catch(() => {
      newest = { turn: ++askedCount, purchases: [{ productId }] };
      return entitlementFrom(newest.purchases);
    });
    if (!entitlement.isPro) {
      throw deviceError('pending');
    }
    return entitlement;
  }

  function announce(entitlement) {
    listeners.forEach((listener) => listener(entitlement));
  }

  /** Resolves to null when there is nothing to restore. */
  async function restore() {
    const restored = getProducts()
      .then(() => store.sync())
      .then(getEntitlement);
    try {
      const entitlement = await inTime(restored);
      return entitlement.isPro ? entitlement : null;
    } catch (error) {
      // The player may still be on the store's sign-in sheet.
      restored.then(announce, () => {});
      throw error;
    }
  }

  /**
   * Reports what happens outside a call: an approval, a renewal, a refund, or a
   * restore that ends after its timeout. Returns the way to stop.
   */
  function onEntitlementChange(listener) {
    listeners.add(listener);
    const unsubscribe = store.onChange(async function check() {
      // A failed check changes nothing; the next launch checks again.
      const entitlement = await getEntitlement().catch(() => null);
      if (entitlement && listeners.has(listener)) {
        listener(entitlement);
      }
    });
    return function stopListening() {
      listeners.delete(listener);
      unsubscribe();
    };
  }

  return {
    getProducts,
    purchase,
    restore,
    getEntitlement,
    onEntitlementChange,
  };
}
