import { StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import { stringName } from '../../../../Translations/musicWords';
import { useTexts } from '../../../../Translations/useTexts';
import Label from '../../../Label';

const COLORS = { inTune: 'inTune', farHigh: 'off' };

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 8, paddingTop: 8 },
});

function restingState({ chosen, isSounding, isDone }) {
  if (chosen !== null) {
    return isSounding ? 'listen' : 'play';
  }
  return isDone ? 'all' : 'any';
}

/**
 * Which string is heard, and how it stands: "A string: too low".
 * @param {object} props.tuner From `useTuner`.
 */
export default function Guidance({ tuner, instrument }) {
  const { t, language } = useTexts();
  const { pitch } = useRecoilValue(tuner.meter.readoutState);
  const { string, state } = pitch?.guidance ?? {
    string: tuner.chosen,
    state: restingState(tuner),
  };
  const words = t(`tuner.heading.${state}`, {
    string: string !== null && stringName(instrument, string, t, language),
  });
  return (
    <Label
      aria-live="polite"
      centered
      variant="heading"
      color={COLORS[state]}
      style={styles.heading}
    >
      {words[0].toUpperCase() + words.slice(1)}
    </Label>
  );
}
