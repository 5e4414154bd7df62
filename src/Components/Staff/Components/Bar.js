import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { engraveBar } from '../../../Model/Notation/engrave';
import BarPicture from './BarPicture';
import LitNote from './LitNote';

const styles = StyleSheet.create({ bar: { position: 'absolute', top: 0 } });

function verdictOf({ noteIndex }, { verdicts }) {
  return verdicts?.[noteIndex]?.verdict;
}

function isTarget({ noteIndex }, { targetIndex }) {
  return noteIndex !== undefined && noteIndex === targetIndex;
}

/**
 * One bar at its place, engraved when it is first shown. In a session it also takes
 * `targetIndex` and `verdicts`. Android redraws a whole `Svg` for any change in
 * it, so the bar's own never changes, and each lit note has a narrow one on top.
 */
function Bar({ layout, index, band, ...progress }) {
  const left = layout.bars[index].x * band.scale;
  const engraved = useMemo(() => engraveBar(layout, index), [layout, index]);
  return (
    <View testID={`bar-${index}`} style={[styles.bar, { left }]}>
      <BarPicture
        layout={layout}
        index={index}
        band={band}
        engraved={engraved}
      />
      {engraved.notes
        .filter((note) => isTarget(note, progress) || verdictOf(note, progress))
        .map((note) => (
          <LitNote
            key={note.x}
            note={note}
            band={band}
            isTarget={isTarget(note, progress)}
            verdict={verdictOf(note, progress)}
          />
        ))}
    </View>
  );
}

/** A new target or verdict renders only the bar that it falls in. */
function looksTheSame(before, after) {
  const { layout, index, band } = after;
  return (
    before.layout === layout &&
    before.index === index &&
    before.band === band &&
    layout.bars[index].symbols.every(
      ({ event }) =>
        isTarget(event, before) === isTarget(event, after) &&
        verdictOf(event, before) === verdictOf(event, after),
    )
  );
}

export default memo(Bar, looksTheSame);
