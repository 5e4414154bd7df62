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

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries({ de, en, es, fr, it }).map(([language, translation]) => [
      language,
      { translation },
    ]),
  ),
  // Text is only ever drawn as text. A title that a player typed must not be
  // read as a placeholder either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export default i18next;
