import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import Page from '../../../../Components/Page';

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});

/** Whatever stands between the player and the music, with a way back. */
export default function Interlude({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page
      footer={<Button label={t('common.back')} onPress={navigation.goBack} />}
    >
      <View style={styles.middle}>{children}</View>
    </Page>
  );
}
