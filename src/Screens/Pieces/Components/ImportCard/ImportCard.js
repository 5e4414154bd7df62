import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import ProgressBar from '../../../../Components/ProgressBar';
import Rows from '../../../../Components/Rows';
import { useImport } from '../../../../State/Pieces/useImport';
import { useIsPro } from '../../../../State/Pro';
import { useToast } from '../../../../State/toast';
import { useTexts } from '../../../../Translations/useTexts';

/**
 * The import action, then its progress or its failure. It starts by itself
 * when the screen is opened with the `startImport` param.
 */
export default function ImportCard({ onImported }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const isRequested = useRoute().params?.startImport;
  const isPro = useIsPro();
  const toast = useToast();
  const { start, percent, cancel } = useImport();
  const [failure, setFailure] = useState(null);

  async function importFile() {
    if (!isPro) {
      navigation.navigate('Paywall');
      return;
    }
    setFailure(null);
    const { entry, failure: cause } = await start();
    if (entry) {
      onImported();
      toast(t('pieces.imported', { title: entry.title }));
    } else if (cause && navigation.isFocused()) {
      setFailure(cause);
    } else if (cause) {
      toast(`${t('pieces.unreadable')}. ${t(`pieces.causes.${cause}`)}`);
    }
  }

  const onRequest = useEffectEvent(importFile);
  useEffect(
    function importOnRequest() {
      if (isRequested) {
        navigation.setParams({ startImport: undefined });
        onRequest();
      }
    },
    [isRequested, navigation],
  );

  if (percent !== null) {
    return (
      <Card>
        <Label>{t('pieces.importing')}</Label>
        <ProgressBar label={t('pieces.importing')} percent={percent} />
        <Button kind="plain" label={t('common.cancel')} onPress={cancel} />
      </Card>
    );
  }
  const action = {
    kind: 'link',
    icon: 'download-outline',
    color: 'accent',
    label: t('pieces.import'),
    hint: t(isPro ? 'pieces.importHint' : 'pieces.proHint'),
    badge: t('common.pro'),
    trailingIcon: null,
    onPress: importFile,
  };
  return (
    <>
      <Rows rows={[action]} />
      {failure && (
        <Card>
          <Label bold color="off">
            {t('pieces.unreadable')}
          </Label>
          <Label role="alert">{t(`pieces.causes.${failure}`)}</Label>
          <Button
            kind="plain"
            label={t('common.close')}
            onPress={() => setFailure(null)}
          />
        </Card>
      )}
    </>
  );
}
