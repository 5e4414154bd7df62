import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
  middle: { alignItems: 'center' },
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
  const { scale } = band;
  const { cues } = useMemo(() => scrollTrack(layout, tempos), [layout, tempos]);
  const scroller = useRef(null);
  const [scrolled, setScrolled] = useState(null);
  const isOutdated = scrolled !== null && scrolled.score !== score;
  const left = scrolled && !isOutdated ? scrolled.offset / scale : 0;
  const { clef, fifths } =
    cues.filter(({ x }) => x <= left + SIGN_LEAD).pop() ?? cues[0];

  // A screenful on each side is drawn too, from the first touch on.
  const across = width / scale;
  const spare = scrolled ? across : 0;
  const isNear = (bar) =>
    bar.x + bar.width > left - across &&
    bar.x + opening < left + across + spare;

  useEffect(
    function showStartOfNewScore() {
      if (isOutdated) {
        scroller.current.scrollTo({ x: 0, animated: false });
      }
    },
    [score, isOutdated],
  );

  const line = {
    height: (band.bottom - band.top) * scale,
    marginLeft: opening * scale,
    width: layout.width * scale,
  };
  return (
    <View style={styles.staff}>
      <ScrollView
        ref={scroller}
        horizontal
        accessible
        role="img"
        accessibilityLabel={describeScore(score, t, language)}
        tabIndex={0}
        contentContainerStyle={styles.middle}
        // Above this, Android drops events, even a scroll's last.
        scrollEventThrottle={16}
        onTouchStart={() => setScrolled(scrolled ?? { score, offset: 0 })}
        onScroll={({ nativeEvent }) =>
          setScrolled({ score, offset: nativeEvent.contentOffset.x })
        }
      >
        <View style={line}>
          {layout.bars.map(
            (bar, index) =>
              isNear(bar) && (
                <Bar key={index} layout={layout} index={index} band={band} />
              ),
          )}
        </View>
      </ScrollView>
      <View aria-hidden style={styles.pinned}>
        <Opening band={band} width={opening} clef={clef} fifths={fifths} />
      </View>
    </View>
  );
}
