import { useMemo, useSyncExternalStore } from 'react';

import { formatsFor } from './formatsFor';
import i18next from './index';

function subscribe(listener) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

function currentLanguage() {
  return i18next.language;
}

/** `formatsFor` the current language. */
export function useFormat() {
  // useTranslation would copy the i18next instance for each caller.
  const language = useSyncExternalStore(subscribe, currentLanguage);
  return useMemo(() => formatsFor(language), [language]);
}
