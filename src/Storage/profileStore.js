import { INSTRUMENTS } from '../Model/Instruments/instruments.js';
import { instrumentOf, profileOf } from '../Model/Settings/profiles.js';
import { firstDevice, firstProfile } from '../Model/Settings/settings.js';
import { deleteForGood } from './deleteForGood.js';
import { putRows } from './sql.js';

/** The owner of the settings that no profile owns. */
export const DEVICE = 'device';

function toSettings(rows) {
  return Object.fromEntries(
    rows.map(({ name, value }) => [name, JSON.parse(value)]),
  );
}

export function settingsOf(database, owner) {
  return database
    .query('SELECT name, value FROM setting WHERE owner = ?', [owner])
    .then(toSettings);
}

export function putSettings(owner, values) {
  return putRows(
    'setting',
    Object.entries(values).map(([name, value]) => ({
      owner,
      name,
      value: JSON.stringify(value ?? null),
    })),
  );
}

/** Statements that write a profile, which then counts as the last used. */
export function putProfile({ profileId, name, instrument, ...settings }) {
  if (instrumentOf(profileId) !== instrument) {
    throw new Error(`The profile ${profileId} is not for the ${instrument}`);
  }
  const { strings, positions, fretted } = INSTRUMENTS[instrument];
  return [
    ...putRows('instrument_profile', [
      {
        id: profileId,
        name,
        kind: instrument,
        strings: JSON.stringify(strings),
        positions,
        fretted: Number(fretted),
        is_active: 0,
      },
    ]),
    ...putSettings(profileId, settings),
  ];
}

export function activate(profileId) {
  return ['UPDATE instrument_profile SET is_active = (id = ?)', [profileId]];
}

export function removeProfile(id) {
  return [
    'DELETE FROM note_result WHERE session_id IN (SELECT id FROM session WHERE profile_id = ?)',
    'DELETE FROM session WHERE profile_id = ?',
    'DELETE FROM note_total WHERE profile_id = ?',
    'DELETE FROM setting WHERE owner = ?',
    'DELETE FROM instrument_profile WHERE id = ?',
  ].map((sql) => [sql, [id]]);
}

/** Profiles, their settings and those of the device. */
export function profileStore(database) {
  /** In the order of use, the active one last. */
  async function listProfiles() {
    const [profiles, rows] = await Promise.all([
      database.query(
        `SELECT id AS profileId, name, kind AS instrument
         FROM instrument_profile ORDER BY is_active, rowid`,
        [],
      ),
      database.query(
        `SELECT owner, name, value FROM setting
         WHERE owner IN (SELECT id FROM instrument_profile)`,
        [],
      ),
    ]);
    return profiles.map((profile) => ({
      ...firstProfile(),
      ...toSettings(rows.filter(({ owner }) => owner === profile.profileId)),
      ...profile,
    }));
  }

  /**
   * The `settings` of the device and the active profile, which are null on first
   * launch, and the `otherProfiles`.
   */
  async function loadHousehold() {
    const [otherProfiles, device] = await Promise.all([
      listProfiles(),
      settingsOf(database, DEVICE),
    ]);
    const active = otherProfiles.pop();
    return {
      settings: active ? { ...firstDevice('en'), ...device, ...active } : null,
      otherProfiles,
    };
  }

  return {
    listProfiles,
    loadHousehold,
    loadSettings: async () => (await loadHousehold()).settings,

    /** Makes their profile the active one. What is not its is the device's. */
    async saveSettings(settings) {
      const profile = profileOf(settings);
      const shared = Object.entries(settings).filter(
        ([name]) => !(name in profile),
      );
      await database.batch([
        ...putProfile(profile),
        activate(profile.profileId),
        ...putSettings(DEVICE, Object.fromEntries(shared)),
      ]);
    },

    /** With their settings and their whole history. */
    async deleteProfiles(ids) {
      if (ids.length === 0) {
        return;
      }
      await deleteForGood(database, [
        ...ids.flatMap(removeProfile),
        [
          'DELETE FROM exercise WHERE id NOT IN (SELECT exercise_id FROM session)',
          [],
        ],
      ]);
    },

    /** The ids of the profiles that have sessions. */
    async playedProfiles() {
      const rows = await database.query(
        `SELECT id FROM instrument_profile profile WHERE EXISTS
           (SELECT 1 FROM session WHERE profile_id = profile.id)`,
        [],
      );
      return rows.map(({ id }) => id);
    },
  };
}
