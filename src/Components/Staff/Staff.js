import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { layoutScore } from '../../Model/Notation/layoutScore';
import { scrollTrack } from '../../Model/Notation/scrollTrack';
import { useSize } from '../useSize';
import Bar from './Components/Bar';
import Opening from './Components/Opening';
import { describeScore } from './utils/describeStaff';
import { fitPreview } from './utils/fitStaff';

const styles = StyleSheet.create({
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

function Line({ layout, tempos, size, label }) {
  const { band, opening } = useMemo(
    () => fitPreview(layout, size),
    [layout, size],
  );
  const { bars } = layout;
  const { scale } = band;
  const barsAcross = bars.filter(({ x }) => x * scale < size.width).length;
  const { cues } = useMemo(() => scrollTrack(layout, tempos), [layout, tempos]);
  const list = useRef(null);
  const [passed, setPassed] = useState(null);
  const { clef, fifths } = cues.includes(passed) ? passed : cues[0];

  function followScroll({ nativeEvent }) {
    const edge = nativeEvent.contentOffset.x / scale + SIGN_LEAD;
    setPassed(cues.filter(({ x }) => x <= edge).pop());
  }

  useEffect(
    function showStartOfNewScore() {
      list.current.scrollToOffset({ offset: 0, animated: false });
    },
    [cues],
  );

  return (
    <>
      <FlatList
        ref={list}
        horizontal
        accessible
        role="img"
        accessibilityLabel={label}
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
        renderItem={({ item, index }) => (
          <View style={{ width: item.width * scale }}>
            <Bar layout={layout} index={index} band={band} />
          </View>
        )}
      />
      <View aria-hidden style={styles.pinned}>
        <Opening band={band} width={opening} clef={clef} fifths={fifths} />
      </View>
    </>
  );
}

/**
 * A score on one line for a look before playing. It scrolls sideways under its
 * clef and key.
 * @param {object} props.score A plan's score, which has fingers and says which
 *   notes are scored.
 * @param {number} [props.height] In points.
 */
export default function Staff({ score, height = 140 }) {
  const { t, i18n } = useTranslation();
  const { size, onLayout } = useSize();
  const layout = useMemo(() => layoutScore(score), [score]);
  return (
    <View testID="staff" style={{ height }} onLayout={onLayout}>
      {size && (
        <Line
          layout={layout}
          tempos={score.tempos}
          size={size}
          label={describeScore(score, t, i18n.language)}
        />
      )}
    </View>
  );
}
