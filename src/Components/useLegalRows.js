import { useNavigation } from '@react-navigation/native';

import { ADDRESSES } from '../Device/links';
import { useOpenLink } from '../State/useOpenLink';
import { useTexts } from '../Translations/useTexts';

/** The rows to the privacy page and the terms, which both stores require. */
export function useLegalRows() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  return [
    {
      kind: 'link',
      label: t('common.screens.Privacy'),
      onPress: () => navigation.navigate('Privacy'),
    },
    {
      kind: 'link',
      label: t('legal.terms'),
      trailingIcon: 'open-outline',
      onPress: () => openLink(ADDRESSES.terms),
    },
  ];
}
