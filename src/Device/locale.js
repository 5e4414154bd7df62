import {
  findBestLanguageTag,
  getCountry,
  uses24HourClock,
} from 'react-native-localize';

/**
 * The first of the user's preferred languages that the app has, or English.
 *
 * @param {string[]} supported Two-letter language codes.
 */
export function deviceLanguage(supported) {
  return findBestLanguageTag(supported)?.languageTag ?? 'en';
}

/** How the device writes dates and times; `country` is absent if it has none. */
export function deviceRegion() {
  const [country] = getCountry().match(/^[A-Z]{2}$/) ?? [];
  return { country, uses24Hours: uses24HourClock() };
}
