import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../Components/Button';
import Label from '../../Components/Label';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import PlayerRows from '../../Components/PlayerRows';
import { requestMicrophone } from '../../Device/permissions';
import { useUpdateSettings } from '../../State/settings';

const styles = StyleSheet.create({
  welcome: { gap: 4, paddingTop: 8 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
  secondary: { flexShrink: 1 },
});

function PlayerStep({ onNext }) {
  const { t } = useTranslation();
  return (
    <Page
      footer={
        <Button kind="main" label={t('onboarding.next')} onPress={onNext} />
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

function MicrophoneStep({ onBack }) {
  const { t } = useTranslation();
  const update = useUpdateSettings();
  const [isAsking, setIsAsking] = useState(false);

  function finish() {
    update({ onboarded: true });
  }

  // A refusal leads on too: Session and Tuner explain how to allow it later.
  function ask() {
    setIsAsking(true);
    requestMicrophone().then(finish);
  }

  return (
    <Page
      footer={
        <>
          <View style={styles.buttons}>
            <Button
              kind="plain"
              label={t('common.back')}
              style={styles.secondary}
              onPress={onBack}
            />
            <Button
              kind="plain"
              label={t('onboarding.later')}
              style={styles.secondary}
              onPress={finish}
            />
          </View>
          <Button
            kind="main"
            label={t('onboarding.allow')}
            busy={isAsking}
            onPress={ask}
          />
        </>
      }
    >
      <Notice
        icon="mic-outline"
        title={t('onboarding.microphoneTitle')}
        message={t('onboarding.microphoneReason')}
      />
    </Page>
  );
}

/** The first launch: who plays what, then why the app needs the microphone. */
export default function Onboarding() {
  const [hasChosen, setHasChosen] = useState(false);
  return hasChosen ? (
    <MicrophoneStep onBack={() => setHasChosen(false)} />
  ) : (
    <PlayerStep onNext={() => setHasChosen(true)} />
  );
}
