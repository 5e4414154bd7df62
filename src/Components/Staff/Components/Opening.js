import { memo, useMemo } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { engraveOpening } from '../../../Model/Notation/engrave';
import { useTheme } from '../../../Theme';
import { OPENING_MARGIN } from '../utils/fitStaff';
import Ink from './Ink';
import Panel from './Panel';

function Cover({ band, width, color }) {
  return (
    <>
      <Defs>
        <LinearGradient id="staffCover" x1="0" y1="0" x2="1" y2="0">
          <Stop offset={1 - OPENING_MARGIN / width} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect
        y={band.top}
        width={width}
        height={band.bottom - band.top}
        fill="url(#staffCover)"
      />
    </>
  );
}

/**
 * The clef and key signature at the left of a staff.
 * @param {boolean} [props.isPinned] Fades out the music that slides under it.
 */
function Opening({ band, width, clef, fifths, isPinned }) {
  const { colors } = useTheme();
  const ink = useMemo(() => engraveOpening({ clef, fifths }), [clef, fifths]);
  return (
    <Panel
      band={band}
      width={width}
      behind={
        isPinned && <Cover band={band} width={width} color={colors.surface} />
      }
    >
      <G transform={`translate(${OPENING_MARGIN})`}>
        <Ink ink={ink} color={colors.text} />
      </G>
    </Panel>
  );
}

export default memo(Opening);
