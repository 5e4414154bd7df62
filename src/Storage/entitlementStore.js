import { putRows } from './sql.js';

/** What is known of the PRO subscription. */
export function entitlementStore(database) {
  return {
    /** Null until one is saved. Times are in ms since 1970. */
    async loadEntitlement() {
      const [row] = await database.query(
        `SELECT is_pro AS isPro, product_id AS productId,
           expires_at AS expiresAt, last_checked_at AS lastCheckedAt
         FROM entitlement`,
        [],
      );
      return row ? { ...row, isPro: Boolean(row.isPro) } : null;
    },

    saveEntitlement({ isPro, productId, expiresAt, lastCheckedAt }) {
      return database.batch(
        putRows('entitlement', [
          {
            id: 1,
            is_pro: isPro ? 1 : 0,
            product_id: productId,
            expires_at: expiresAt,
            last_checked_at: lastCheckedAt,
          },
        ]),
      );
    },
  };
}
