// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

/** Each language under its own name. */
export const LANGUAGES = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
};

/** A phone builds a language's texts only when they are asked for. */
function onFirstUse(textsOf) {
  return {
    get translation() {
      return textsOf();
    },
  };
}

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    de: onFirstUse(() => de),
    en: onFirstUse(() => en),
    es: onFirstUse(() => es),
    fr: onFirstUse(() => fr),
    it: onFirstUse(() => it),
  },
  // Text is only ever drawn as text. A title that a player typed must not be
  // read as a placeholder either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export default i18next;
