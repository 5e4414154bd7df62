import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import Page from '../../../../Components/Page';
import { useTexts } from '../../../../Translations/useTexts';

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});

/** A centred notice or spinner, shown instead of the music, over Back. */
export default function PageWithBack({ children }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <Page
      footer={<Button label={t('common.back')} onPress={navigation.goBack} />}
    >
      <View style={styles.middle}>{children}</View>
    </Page>
  );
}
