import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { barsInView, scrollTrack } from '../../../Model/Notation/scrollTrack';
import { themedStyles } from '../../../Theme';
import { fitScrolling } from '../utils/fitStaff';
import { useScroll } from '../utils/useScroll';
import Bar from './Bar';
import Opening from './Opening';
import Panel from './Panel';

// A bar is mounted this many units before it is due, in case React is busy.
const LEAD = 40;
const PLAY_LINE_WIDTH = 2;
// Music is cut off this many points in, where the opening surely covers it.
const INSET = 2;

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: 0, top: 0 },
  window: { flex: 1, marginLeft: INSET, overflow: 'hidden' },
  // Lets a browser slide the bars as a picture, as phones do anyway.
  moving: { left: -INSET, willChange: 'transform' },
  playLine: {
    backgroundColor: colors.accent,
    borderRadius: PLAY_LINE_WIDTH / 2,
    height: '100%',
    marginLeft: -PLAY_LINE_WIDTH / 2,
    opacity: 0.45,
    position: 'absolute',
    width: PLAY_LINE_WIDTH,
  },
}));

/** The empty staff before the first bar. */
const LeadIn = memo(function LeadIn({ band, width }) {
  return (
    <View style={[useStyles().layer, { left: -width * band.scale }]}>
      <Panel band={band} width={width + 1} />
    </View>
  );
});

/** The bars near the play line, sliding under the pinned clef and key. */
export default function MovingLine({
  plan,
  layout,
  size,
  position,
  targetIndex,
  verdicts,
}) {
  const styles = useStyles();
  const isWaiting = plan.pacing === 'waiting';
  const track = useMemo(
    () => scrollTrack(layout, plan.score.tempos),
    [layout, plan],
  );
  const { band, opening, behind, ahead } = useMemo(
    () => fitScrolling(layout, track, plan, size),
    [layout, track, plan, size],
  );
  const { x, cueIndex } = useScroll(track, {
    isWaiting,
    position,
    targetIndex,
  });
  const { scale } = band;
  const playLine = opening + behind;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (playLine - x.value) * scale }],
  }));
  const { clef, fifths } = track.cues[cueIndex];
  const shown = barsInView(layout, track, cueIndex, {
    behind: playLine,
    ahead: ahead + LEAD,
    sightBars: plan.sightBars,
  });

  return (
    <View aria-hidden style={{ height: (band.bottom - band.top) * scale }}>
      {!isWaiting && (
        <View style={[styles.playLine, { left: playLine * scale }]} />
      )}
      <View style={styles.window}>
        <Animated.View style={[styles.layer, styles.moving, slide]}>
          {shown[0] === 0 && <LeadIn band={band} width={behind} />}
          {shown.map((index) => (
            <Bar
              key={index}
              layout={layout}
              index={index}
              band={band}
              targetIndex={targetIndex}
              verdicts={verdicts}
            />
          ))}
        </Animated.View>
      </View>
      <View style={styles.layer}>
        <Opening
          band={band}
          width={opening}
          bottom={layout.bottom}
          clef={clef}
          fifths={fifths}
        />
      </View>
    </View>
  );
}
