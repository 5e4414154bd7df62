import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

import { inProject, readText } from './project.mjs';

// The longest that each store accepts, in characters.
const LIMITS = {
  ios: { name: 30, subtitle: 30, keywords: 100, description: 4000 },
  android: { title: 30, short_description: 80, full_description: 4000 },
};

function checkListing() {
  const languages = readdirSync(inProject('src/Translations'))
    .flatMap((file) => /^([a-z]{2})\.json$/.exec(file)?.[1] ?? [])
    .sort();
  for (const [store, limits] of Object.entries(LIMITS)) {
    const folder = `fastlane/metadata/${store}`;
    const locales = readdirSync(inProject(folder))
      .filter((name) => !name.endsWith('.txt'))
      .sort();
    assert.deepEqual(
      locales.map((locale) => locale.slice(0, 2)),
      languages,
    );
    for (const locale of locales) {
      for (const [field, limit] of Object.entries(limits)) {
        const path = `${folder}/${locale}/${field}.txt`;
        const { length } = readText(path).trim();
        assert.ok(length > 0 && length <= limit, `${path} has ${length}`);
      }
    }
  }
}

export const listingChecks = {
  'both store listings are in every language, and fit': checkListing,
};
