import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatsFor } from './formatsFor';

/** `formatsFor` the current language. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => formatsFor(language), [language]);
}
