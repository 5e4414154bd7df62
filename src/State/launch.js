import { openDatabase } from '../Device/database';
import { deviceLanguage, deviceRegion } from '../Device/locale';
import { firstSettings } from '../Model/Settings/settings';
import { openRepository } from '../Storage/openRepository';
import i18next, { LANGUAGES } from '../Translations';
import { setRegion } from '../Translations/formatsFor';
import { createQueryClient } from './createQueryClient';

/** A full disk must not lock the player out. The next launch tries again. */
async function recover(repository) {
  await repository.recoverRestore().catch(() => {});
  await repository.recoverSessions().catch(() => {});
}

async function readStored(database, language) {
  const repository = await openRepository(database);
  const [{ settings, otherProfiles }, entitlement] = await Promise.all([
    repository.loadHousehold(),
    repository.loadEntitlement(),
    recover(repository),
  ]);
  return {
    repository,
    settings: settings ?? firstSettings(language),
    otherProfiles,
    entitlement,
  };
}

/** Opens the database and reads what the first screen needs. */
export async function launch() {
  setRegion(deviceRegion());
  // A failure is reported in the device's language.
  const language = deviceLanguage(Object.keys(LANGUAGES));
  await i18next.changeLanguage(language);

  const database = await openDatabase();
  try {
    const stored = await readStored(database, language);
    await i18next.changeLanguage(stored.settings.language);
    const queryClient = await createQueryClient(
      stored.repository,
      stored.settings,
    );
    return { ...stored, queryClient, close: database.close };
  } catch (error) {
    await database.close().catch(() => {});
    throw error;
  }
}
