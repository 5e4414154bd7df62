// Writes a small household's database and backup, to stand for a release's.
// usage: node src/Storage/testing/saveRelease.mjs VERSION
import { writeFileSync } from 'node:fs';

import { backupOf, newPhone, storeHousehold } from './household.js';

const [version] = process.argv.slice(2);
const fileOf = (ending) =>
  new URL(`releases/${version}.${ending}`, import.meta.url);

const { database, repository } = await newPhone();
await storeHousehold(repository, 1);
await repository.saveSettings({
  ...(await repository.loadSettings()),
  language: 'de',
  audioDelays: { bluetooth: 285 },
});
await repository.saveEntitlement({ isPro: true, productId: 'pro' });
writeFileSync(fileOf('jsonl'), await backupOf(repository));
writeFileSync(fileOf('sqlite'), database.toBytes());
