import { memo, useContext } from 'react';
import { View } from 'react-native';

import Label from '../../../../Components/Label';
import { themedStyles } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import { describePlace } from '../../utils/describePlace';
import { SessionContext } from '../../utils/sessionContext';
import Beats from '../Beats';

const MAX_TEXT_SCALE = 1.3;

const useStyles = themedStyles((colors) => ({
  track: { backgroundColor: colors.fill, height: 4 },
  done: { backgroundColor: colors.accent, height: '100%' },
  count: { flexShrink: 1 },
  place: { marginTop: -4, paddingHorizontal: 12, textAlign: 'right' },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    justifyContent: 'space-between',
    minHeight: 38,
    paddingHorizontal: 12,
  },
}));

const Track = memo(function Track({ share }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${100 * share}%` }]} />
    </View>
  );
});

const Target = memo(function Target({ plan, targetIndex }) {
  const { t, format } = useTexts();
  const styles = useStyles();
  const total = plan.notes.length;
  const note = plan.notes[targetIndex];
  const isWaiting = plan.pacing === 'waiting';
  const { instrument, level } = plan.score;
  const tellsPlace = isWaiting && level === 'beginner';
  return (
    <>
      <View style={styles.row}>
        <Label
          color="secondaryText"
          style={styles.count}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t('session.progress', { number: targetIndex + 1, total })}
        </Label>
        {isWaiting ? (
          <Label
            variant="title"
            color="accent"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {t('session.play', {
              note: format.note(note.spelling),
            })}
          </Label>
        ) : (
          <Beats restingCount={plan.beats[0].beatsInBar} />
        )}
      </View>
      {tellsPlace && (
        <Label bold style={styles.place} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {describePlace(instrument, note, t, format.language)}
        </Label>
      )}
    </>
  );
});

/** The progress bar, and the beat or, in Wait for me, the note and its place. */
export default function Pace() {
  const { plan, targetIndex, results } = useContext(SessionContext);
  return (
    <>
      <Track share={results.length / plan.notes.length} />
      <Target plan={plan} targetIndex={targetIndex} />
    </>
  );
}
