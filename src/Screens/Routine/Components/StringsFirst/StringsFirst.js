import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import Label from '../../../../Components/Label';
import Page from '../../../../Components/Page';
import StringCheck from '../../../../Components/StringCheck';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});

/** The check of the open strings that begins a day. The ticks move it on. */
export default function StringsFirst({ onSkip, onEnd }) {
  const { t } = useTranslation();
  const style = styles.button;
  const footer = (
    <View style={styles.row}>
      <Button label={t('routine.end')} style={style} onPress={onEnd} />
      <Button label={t('session.skip')} style={style} onPress={onSkip} />
    </View>
  );
  return (
    <Page footer={footer}>
      <Label role="heading" aria-level={1} variant="heading" centered>
        {t('routine.checkStrings')}
      </Label>
      <StringCheck />
    </Page>
  );
}
