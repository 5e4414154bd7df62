import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { layoutScore } from '../../Model/Notation/layoutScore';
import Bar from './Components/Bar';
import Opening from './Components/Opening';
import { describeScore } from './utils/describeStaff';
import { fitPreview } from './utils/fitStaff';
import { useSize } from './utils/useSize';

const styles = StyleSheet.create({ line: { alignItems: 'center' } });

function Line({ layout, size, label }) {
  const { band, opening } = useMemo(
    () => fitPreview(layout, size),
    [layout, size],
  );
  const { bars } = layout;
  const { scale } = band;
  const barsAcross = bars.filter(({ x }) => x * scale < size.width).length;
  return (
    <FlatList
      horizontal
      accessible
      role="img"
      aria-label={label}
      tabIndex={0}
      contentContainerStyle={styles.line}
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
      ListHeaderComponent={
        <Opening
          band={band}
          width={opening}
          clef={bars[0].symbols[0].clef}
          fifths={bars[0].fifths}
        />
      }
      renderItem={({ item, index }) => (
        <View style={{ width: item.width * scale }}>
          <Bar layout={layout} index={index} band={band} />
        </View>
      )}
    />
  );
}

/**
 * A score on one line that scrolls sideways, for a look before playing.
 * @param {object} props.score A plan's score, which has fingers and says which
 *   notes are scored.
 * @param {number} [props.height] In points.
 */
export default function Staff({ score, height = 140 }) {
  const { t, i18n } = useTranslation();
  const [size, onLayout] = useSize();
  const layout = useMemo(() => layoutScore(score), [score]);
  return (
    <View testID="staff" style={{ height }} onLayout={onLayout}>
      {size && (
        <Line
          layout={layout}
          size={size}
          label={describeScore(score, t, i18n.language)}
        />
      )}
    </View>
  );
}
