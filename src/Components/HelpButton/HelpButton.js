import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../Button';

/** Opens Help from a header. */
export default function HelpButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      iconOnly
      kind="plain"
      icon="help-circle-outline"
      label={t('common.screens.Help')}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
