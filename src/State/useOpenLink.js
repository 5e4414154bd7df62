import { openLink } from '../Device/links';
import { useTexts } from '../Translations/useTexts';
import { useToast } from './toast';

/** Opens a web page, or shows its address on a phone that has no browser. */
export function useOpenLink() {
  const { t } = useTexts();
  const toast = useToast();
  return (url) =>
    openLink(url).catch(() => toast(t('legal.cannotOpen', { url })));
}
