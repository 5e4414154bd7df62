import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { layoutScore } from '../../Model/Notation/layoutScore';
import { scrollTrack } from '../../Model/Notation/scrollTrack';
import { useTexts } from '../../Translations/useTexts';
import { useCardWidth } from '../useCardWidth';
import Bar from './Components/Bar';
import Opening from './Components/Opening';
import { describeScore } from './utils/describeStaff';
import { fitPreview } from './utils/fitStaff';

const HEIGHT = 140;
const MARGIN = 8;

const styles = StyleSheet.create({
  staff: { height: HEIGHT, marginHorizontal: MARGIN },
  line: { alignItems: 'center' },
  pinned: {
    bottom: 0,
    justifyContent: 'center',
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
  },
});

// A change of clef or key stands about this many units before its first note.
const SIGN_LEAD = 20;

/**
 * A score on one line across a card, for a look before playing. It scrolls
 * sideways under its clef and key.
 * @param {object} props.score A plan's score, which has fingers and says which
 *   notes are scored.
 */
export default function Staff({ score }) {
  const { t, language } = useTexts();
  const width = useCardWidth() - 2 * MARGIN;
  const layout = useMemo(() => layoutScore(score), [score]);
  const { band, opening } = useMemo(
    () => fitPreview(layout, { width, height: HEIGHT }),
    [layout, width],
  );
  const { tempos } = score;
  const { bars } = layout;
  const { scale } = band;
  const barsAcross = bars.filter(({ x }) => x * scale < width).length;
  const { cues } = useMemo(() => scrollTrack(layout, tempos), [layout, tempos]);
  const list = useRef(null);
  const [passed, setPassed] = useState(null);
  const isOutdated = passed !== null && !cues.includes(passed);
  const { clef, fifths } = (!isOutdated && passed) || cues[0];

  function followScroll({ nativeEvent }) {
    const edge = nativeEvent.contentOffset.x / scale + SIGN_LEAD;
    setPassed(cues.filter(({ x }) => x <= edge).pop() ?? cues[0]);
  }

  useEffect(
    function showStartOfNewScore() {
      if (isOutdated) {
        list.current.scrollToOffset({ offset: 0, animated: false });
      }
    },
    [cues, isOutdated],
  );

  return (
    <View style={styles.staff}>
      <FlatList
        ref={list}
        horizontal
        accessible
        role="img"
        accessibilityLabel={describeScore(score, t, language)}
        tabIndex={0}
        contentContainerStyle={[styles.line, { paddingLeft: opening * scale }]}
        data={bars}
        extraData={band}
        initialNumToRender={barsAcross}
        maxToRenderPerBatch={2}
        windowSize={3}
        removeClippedSubviews={false}
        getItemLayout={(_, index) => ({
          index,
          length: bars[index].width * scale,
          offset: (opening + bars[index].x) * scale,
        })}
        scrollEventThrottle={50}
        onScroll={followScroll}
        renderItem={({ index }) => (
          <Bar layout={layout} index={index} band={band} />
        )}
      />
      <View aria-hidden style={styles.pinned}>
        <Opening band={band} width={opening} clef={clef} fifths={fifths} />
      </View>
    </View>
  );
}
