import { memo } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../../Theme';
import { VerdictShape, verdictColor } from '../../VerdictMark';
import { MARK_LANE } from '../utils/fitStaff';
import Ink from './Ink';

const MARK_SIZE = 17;
const HIGHLIGHT = { reach: 12, padding: 3, radius: 6 };

/** The target or a judged note, drawn over its plain self in the bar. */
function LitNote({ note, band, isTarget, verdict }) {
  const { colors } = useTheme();
  const { x, ink, isAttack } = note;
  const { top, bottom, scale } = band;
  const { reach, padding, radius } = HIGHLIGHT;
  // On whole points, or the two drawings of the note would not meet.
  const from = Math.floor(Math.min(x - reach, ink.left - padding) * scale);
  const to = Math.ceil(Math.max(x + reach, ink.right + padding) * scale);
  const left = from / scale;
  const place = { position: 'absolute', left: from };

  return (
    <Svg
      style={place}
      width={to - from}
      height={(bottom - top) * scale}
      viewBox={`${left} ${top} ${(to - from) / scale} ${bottom - top}`}
      preserveAspectRatio="none"
    >
      {isTarget && (
        <Rect
          testID="target-note"
          x={left}
          y={top}
          width={x + reach - left}
          height={bottom - top}
          rx={radius}
          fill={colors.accent}
          fillOpacity={0.2}
        />
      )}
      <Ink
        isBold
        ink={ink}
        color={verdict ? verdictColor(verdict, colors) : colors.accent}
      />
      {verdict && isAttack && (
        <VerdictShape
          verdict={verdict}
          x={x}
          y={bottom - MARK_LANE / 2}
          size={MARK_SIZE}
        />
      )}
    </Svg>
  );
}

export default memo(LitNote);
