import { INSTRUMENTS } from '../Model/Instruments/instruments.js';
import { putRows } from './sql.js';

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
      const [row] = await database.query(
        `SELECT onboarded, active_profile_id AS instrument, level, language,
           reference_hz AS referenceHz, tolerance_cents AS toleranceCents,
           default_bpm AS defaultBpm, audio_delay_ms AS audioDelayMs, choices
         FROM settings`,
        [],
      );
      if (!row) {
        return null;
      }
      return {
        ...row,
        onboarded: Boolean(row.onboarded),
        choices: JSON.parse(row.choices),
      };
    },

    saveSettings(settings) {
      return database.batch([
        ...putRows('instrument_profile', profileRows(settings.instrument)),
        ...putRows('settings', [
          {
            id: 1,
            onboarded: settings.onboarded ? 1 : 0,
            active_profile_id: settings.instrument,
            level: settings.level,
            language: settings.language,
            reference_hz: settings.referenceHz,
            tolerance_cents: settings.toleranceCents,
            default_bpm: settings.defaultBpm,
            audio_delay_ms: settings.audioDelayMs,
            choices: JSON.stringify(settings.choices ?? {}),
          },
        ]),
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
