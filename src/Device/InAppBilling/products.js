import { DAY_MS } from '../../Model/Statistics/days.js';

/** The PRO subscriptions, under the ids that both stores must use. */
export const PRODUCTS = [
  { productId: 'pro_monthly', period: 'month', longestMs: 31 * DAY_MS },
  { productId: 'pro_yearly', period: 'year', longestMs: 366 * DAY_MS },
];

export function findProduct(productId) {
  return PRODUCTS.find((product) => product.productId === productId);
}
