import { useState } from 'react';

import Button from '../../Components/Button';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import { requestMicrophone } from '../../Device/permissions';
import { useUpdateSettings } from '../../State/settings';
import { useTexts } from '../../Translations/useTexts';

/**
 * The last step of onboarding. Apple's review allows one neutral button before
 * the system's question, and no way around that question.
 */
export default function MicrophoneReason() {
  const { t } = useTexts();
  const update = useUpdateSettings();
  const [isAsking, setIsAsking] = useState(false);

  // A refusal leads on too: Session and Tuner explain how to allow it later.
  function ask() {
    setIsAsking(true);
    requestMicrophone().then(() => update({ onboarded: true }));
  }

  return (
    <Page
      footer={
        <Button
          kind="main"
          label={t('common.continue')}
          busy={isAsking}
          onPress={ask}
        />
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
