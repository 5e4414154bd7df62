import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatsFor } from './formatsFor';
import i18next from './index';

const TextsContext = createContext(null);

/** Looks a text with no options up only once. */
function remembering(translate) {
  const known = new Map();
  return function t(key, options) {
    if (options) {
      return translate(key, options);
    }
    if (!known.has(key)) {
      known.set(key, translate(key));
    }
    return known.get(key);
  };
}

/** The one caller of `useTranslation`, which copies i18next for each caller. */
export function TextsProvider({ children }) {
  // Naming the instance loads it, which phones would otherwise put off.
  const { t, i18n } = useTranslation(undefined, { i18n: i18next });
  const { language } = i18n;
  const texts = useMemo(
    () => ({ t: remembering(t), format: formatsFor(language), language }),
    [t, language],
  );
  return <TextsContext value={texts}>{children}</TextsContext>;
}

/** The current `language`, its `t`, and its `format` from `formatsFor`. */
export function useTexts() {
  return useContext(TextsContext);
}
