import { StyleSheet, View } from 'react-native';

import { INSTRUMENTS } from '../../Model/Instruments/instruments';
import { RADIUS, themedStyles, TOUCH_TARGET } from '../../Theme';

// In points: the highest string, and how much thicker each lower one is.
const THINNEST_STRING = 1;
const STRING_STEP = 0.5;
const MARGIN = 28;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  neck: { backgroundColor: colors.fill },
  nut: { backgroundColor: colors.secondaryText, height: 5 },
  // Says that the neck between the nut and the first row is left out.
  gap: { backgroundColor: colors.fill, height: 8, marginBottom: 6 },
  fret: { borderBottomColor: colors.muted, borderBottomWidth: 2 },
  board: { borderRadius: RADIUS, overflow: 'hidden' },
  cell: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
  },
  margin: { alignItems: 'center', justifyContent: 'center', width: MARGIN },
  strings: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  besideMargin: { left: MARGIN },
  string: { backgroundColor: colors.muted },
}));

/**
 * An instrument's neck as the player faces it: open strings above the nut, the
 * lowest at the left, and a row for each semitone.
 *
 * @param {number} [props.firstSemitone] The first row under the nut.
 * @param {(spot: {string, semitone, midi}) => React.ReactNode} props.renderSpot
 *   What to centre on a string in a row; semitone 0 is the open string.
 * @param {(semitone: number) => React.ReactNode} [props.renderMargin] What
 *   stands to the left of a row.
 */
export default function FingerboardDiagram({
  instrument,
  firstSemitone = 1,
  lastSemitone,
  renderSpot,
  renderMargin,
}) {
  const styles = useStyles();
  const { strings, fretted } = INSTRUMENTS[instrument];
  const semitones = Array.from(
    { length: lastSemitone - firstSemitone + 1 },
    (_, index) => firstSemitone + index,
  );

  function renderRow(semitone, style) {
    return (
      <View key={semitone} style={[styles.row, style]}>
        {renderMargin && (
          <View style={styles.margin}>{renderMargin(semitone)}</View>
        )}
        {strings.map((open, string) => (
          <View key={open} style={styles.cell}>
            {renderSpot({ string, semitone, midi: open + semitone })}
          </View>
        ))}
      </View>
    );
  }

  const lines = (
    <View style={[styles.strings, renderMargin && styles.besideMargin]}>
      {strings.map((open, string) => {
        const width =
          THINNEST_STRING + (strings.length - 1 - string) * STRING_STEP;
        // The margins make all equally wide, which centres each in its column.
        const size = { marginHorizontal: -width / 2, width };
        return <View key={open} style={[styles.string, size]} />;
      })}
    </View>
  );

  return (
    <View style={styles.board}>
      <View>
        {lines}
        {renderRow(0)}
      </View>
      <View style={styles.nut} />
      {firstSemitone > 1 && <View style={styles.gap} />}
      <View style={styles.neck}>
        {lines}
        {semitones.map((semitone) =>
          renderRow(semitone, fretted && styles.fret),
        )}
      </View>
    </View>
  );
}
