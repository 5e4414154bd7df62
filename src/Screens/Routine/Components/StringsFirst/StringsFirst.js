import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../../../Components/Button';
import Label from '../../../../Components/Label';
import Notice from '../../../../Components/Notice';
import Page from '../../../../Components/Page';
import StringCheck from '../../../../Components/StringCheck';
import { useSetting } from '../../../../State/settings';
import { useTexts } from '../../../../Translations/useTexts';

// Long enough to fetch the instrument, or somebody to tune it.
const IDLE_MS = 2 * 60 * 1000;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});

/** The check of the open strings that begins a day. The ticks move it on. */
export default function StringsFirst({ onSkip, onEnd }) {
  const { t } = useTexts();
  const { width, height } = useWindowDimensions();
  const [isIdle, setIsIdle] = useState(false);
  // Holding a string saves its tuning in `choices`, which restarts the timer.
  const choices = useSetting('choices');

  useEffect(
    function pauseWhenIdle() {
      const timer = setTimeout(setIsIdle, IDLE_MS, true);
      return () => clearTimeout(timer);
    },
    [choices, isIdle],
  );

  const style = styles.button;
  const footer = (
    <View style={styles.row}>
      <Button label={t('routine.end')} style={style} onPress={onEnd} />
      <Button label={t('session.skip')} style={style} onPress={onSkip} />
    </View>
  );
  const heading = (
    <Label role="heading" aria-level={1} variant="heading" centered>
      {t('routine.checkStrings')}
    </Label>
  );
  // Sideways, the needle needs the whole height.
  const isBeside = width > height && !isIdle;
  return (
    <Page footer={!isBeside && footer}>
      {!isBeside && heading}
      {isIdle ? (
        <Notice icon="pause-circle-outline" title={t('routine.nobody')}>
          <Button
            kind="main"
            icon="play"
            label={t('routine.goOn')}
            onPress={() => setIsIdle(false)}
          />
        </Notice>
      ) : (
        <StringCheck>
          {isBeside && heading}
          {isBeside && footer}
        </StringCheck>
      )}
    </Page>
  );
}
