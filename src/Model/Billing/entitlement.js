import { DAY_MS } from '../Statistics/days.js';

/** How long PRO outlasts its expiry while the store can't be asked. */
const GRACE_MS = 7 * DAY_MS;

// Google Play tells no expiry date, so only asking again reveals the end.
const RECHECK_MS = 60 * 60 * 1000;

/**
 * What to keep of an answer from the store.
 * @param {?{isPro, productId, expiresAt}} answer Null if nothing is owned.
 * @param {number} now Epoch ms.
 */
export function entitlementFrom(answer, now) {
  return {
    isPro: answer?.isPro ?? false,
    productId: answer?.productId ?? null,
    expiresAt: answer?.expiresAt ?? null,
    lastCheckedAt: now,
  };
}

/**
 * When PRO ends unless the store says otherwise first, in epoch ms. A store
 * that still grants PRO after the expiry date, as in its own grace period for
 * a failed payment, is believed from that answer on.
 */
export function proEndsAt(entitlement) {
  if (!entitlement?.isPro) {
    return -Infinity;
  }
  const { expiresAt, lastCheckedAt } = entitlement;
  return expiresAt === null
    ? Infinity
    : Math.max(expiresAt, lastCheckedAt) + GRACE_MS;
}

/** How long until PRO may have ended, in ms; null if it has already. */
export function msUntilRecheck(entitlement, now) {
  const endsAt = proEndsAt(entitlement);
  if (endsAt <= now) {
    return null;
  }
  const moments = [entitlement.expiresAt, endsAt, now + RECHECK_MS];
  return Math.min(...moments.filter((moment) => moment > now)) - now;
}
