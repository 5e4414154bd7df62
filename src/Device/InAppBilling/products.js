const DAY_MS = 24 * 60 * 60 * 1000;

/** The PRO subscriptions, under the ids that both stores must use. */
export const PRODUCTS = [
  { productId: 'pro_monthly', period: 'month', longestMs: 31 * DAY_MS },
  { productId: 'pro_yearly', period: 'year', longestMs: 366 * DAY_MS },
];

export function findProduct(productId) {
  return PRODUCTS.find((product) => product.productId === productId);
}
