import { StyleSheet, View } from 'react-native';

import Button from '../../Components/Button';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import PlayerRows from '../../Components/PlayerRows';
import { useTexts } from '../../Translations/useTexts';

const styles = StyleSheet.create({ welcome: { gap: 4, paddingTop: 8 } });

/** The first launch: who plays what. */
export default function Onboarding({ navigation }) {
  const { t } = useTexts();
  return (
    <Page
      footer={
        <Button
          kind="main"
          label={t('onboarding.next')}
          onPress={() => navigation.navigate('MicrophoneReason')}
        />
      }
    >
      <View style={styles.welcome}>
        <Label role="heading" aria-level={1} variant="title" centered>
          {t('common.screens.Tabs')}
        </Label>
        <Label color="secondaryText" centered>
          {t('onboarding.promise')}
        </Label>
      </View>
      <PlayerRows kind="choice" />
    </Page>
  );
}
