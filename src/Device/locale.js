import { findBestLanguageTag } from 'react-native-localize';

/**
 * The first of the user's preferred languages that the app has, or English.
 *
 * @param {string[]} supported Two-letter language codes.
 */
export function deviceLanguage(supported) {
  return findBestLanguageTag(supported)?.languageTag ?? 'en';
}
