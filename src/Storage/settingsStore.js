import { INSTRUMENTS } from '../Model/Instruments/instruments.js';
import { putRows } from './sql.js';

const snakeCase = (name) => name.replace(/[A-Z]/g, '_$&').toLowerCase();
const camelCase = (name) => name.replace(/_(.)/g, (_, c) => c.toUpperCase());

function renamed(record, rename) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [rename(name), value]),
  );
}

function profileRows(activeKind) {
  return Object.values(INSTRUMENTS).map((instrument) => ({
    id: instrument.kind,
    kind: instrument.kind,
    strings: JSON.stringify(instrument.strings),
    positions: instrument.positions,
    fretted: Number(instrument.fretted),
    is_active: Number(instrument.kind === activeKind),
  }));
}

/** Settings, instrument profiles and the PRO entitlement. */
export function settingsStore(database) {
  return {
    /** Null on first launch. */
    async loadSettings() {
      const [row] = await database.query('SELECT * FROM settings', []);
      if (!row) {
        return null;
      }
      const all = renamed(row, camelCase);
      const { activeProfileId: instrument, ...settings } = all;
      delete settings.id;
      return {
        ...settings,
        instrument,
        onboarded: Boolean(row.onboarded),
        choices: JSON.parse(row.choices),
      };
    },

    /** Rejects a setting that has no column. */
    saveSettings({ instrument, ...settings }) {
      const row = {
        ...renamed(settings, snakeCase),
        id: 1,
        active_profile_id: instrument,
        onboarded: Number(settings.onboarded),
        choices: JSON.stringify(settings.choices),
      };
      return database.batch([
        ...putRows('instrument_profile', profileRows(instrument)),
        ...putRows('settings', [row]),
      ]);
    },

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
