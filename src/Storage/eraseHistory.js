import { withoutPractice } from '../Model/Settings/profiles.js';
import { entitlementStore } from './entitlementStore.js';
import { isDamage } from './isDamage.js';
import {
  activate,
  DEVICE,
  profileStore,
  putProfile,
  putSettings,
  settingsOf,
} from './profileStore.js';

function unlessDamaged(reading, fallback) {
  return reading.catch((error) => {
    if (!isDamage(error)) {
      throw error;
    }
    return fallback;
  });
}

/**
 * Starts a new file with only the profiles, the settings and PRO. Deleting
 * rows would leave the file its size, need room for a journal, and stop at a
 * damaged page.
 *
 * @param {(database) => Promise} createSchema
 */
export async function eraseHistory(database, createSchema) {
  const [profiles, device, entitlement] = await Promise.all([
    unlessDamaged(profileStore(database).listProfiles(), []),
    unlessDamaged(settingsOf(database, DEVICE), {}),
    unlessDamaged(entitlementStore(database).loadEntitlement(), null),
  ]);
  await database.erase(async (fresh) => {
    await createSchema(fresh);
    await fresh.batch([
      ...profiles.map(withoutPractice).flatMap(putProfile),
      ...profiles.slice(-1).map(({ profileId }) => activate(profileId)),
      ...putSettings(DEVICE, device),
    ]);
    if (entitlement) {
      await entitlementStore(fresh).saveEntitlement(entitlement);
    }
  });
}
