import { StyleSheet, useWindowDimensions, View } from 'react-native';

import KeepAwake from '../../Device/KeepAwake';
import { wasPlayedThrough } from '../../Model/Routine/grades';
import { usePlan } from '../../State/Session/usePlan';
import { usePreparedBacking } from '../../State/Sound/usePreparedBacking';
import { GUTTER } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import Button from '../Button';
import Page from '../Page';
import LastRun from './Components/LastRun';
import NextUp from './Components/NextUp';
import { useCountdown } from './utils/useCountdown';

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: GUTTER / 2 },
  row: { flexDirection: 'row', gap: GUTTER / 2 },
  button: { flexGrow: 1, flexShrink: 1 },
  half: { flex: 1 },
});

/**
 * The card between two exercises, to be read from the stand: the score, one
 * sentence, and what comes next. It goes on by itself, unless the last run was
 * cut short. Give it a new `key` for each count.
 *
 * @param {?object} props.result The run that has just ended, if any.
 * @param {?{exercise?: object, reason: string}} props.next Null
 *   while that is being worked out.
 * @param {() => void} [props.onSkip] Leaves the next exercise out.
 */
export default function HandOver({ result, next, onGo, onSkip, onEnd }) {
  const { t } = useTexts();
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const countdown = useCountdown({
    startsPaused: Boolean(result && !wasPlayedThrough(result)),
    isReady: Boolean(next),
    onZero: onGo,
  });
  const { isPaused } = countdown;
  usePreparedBacking(usePlan(next?.exercise).plan);

  const style = styles.button;
  const main = (
    <Button
      kind="main"
      icon={isPaused ? 'play' : 'pause'}
      label={t(isPaused ? 'routine.goOn' : 'session.pause')}
      style={style}
      onPress={isPaused ? countdown.resume : countdown.pause}
    />
  );
  const footer = (
    <>
      <View style={styles.row}>
        <Button label={t('routine.end')} style={style} onPress={onEnd} />
        {onSkip && (
          <Button label={t('session.skip')} style={style} onPress={onSkip} />
        )}
        {isSideways && main}
      </View>
      {!isSideways && main}
    </>
  );

  const share = isSideways ? styles.half : styles.button;
  return (
    <Page footer={footer}>
      <View style={[styles.cards, isSideways && styles.row]}>
        {result && <LastRun result={result} style={share} />}
        <NextUp next={next} countdown={countdown} style={share} />
      </View>
      {!isPaused && next && <KeepAwake />}
    </Page>
  );
}
