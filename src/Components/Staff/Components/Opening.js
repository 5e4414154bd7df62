import { memo, useId, useMemo } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { engraveOpening } from '../../../Model/Notation/engrave';
import { useTheme } from '../../../Theme';
import { OPENING_MARGIN } from '../utils/fitStaff';
import Ink from './Ink';
import Panel from './Panel';

function Cover({ top, bottom, width, color }) {
  // A browser has one set of ids, also for the screens that are hidden.
  const id = `cover${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          <Stop offset={1 - OPENING_MARGIN / width} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect y={top} width={width} height={bottom - top} fill={`url(#${id})`} />
    </>
  );
}

/**
 * The clef and key signature, fading out the music that slides under them.
 * Verdict marks, which lie below `bottom`, stay in view.
 */
function Opening({ band, width, bottom = band.bottom, clef, fifths }) {
  const { colors } = useTheme();
  const ink = useMemo(() => engraveOpening({ clef, fifths }), [clef, fifths]);
  return (
    <Panel
      band={band}
      width={width}
      behind={
        <Cover
          top={band.top}
          bottom={bottom}
          width={width}
          color={colors.surface}
        />
      }
    >
      <G transform={`translate(${OPENING_MARGIN})`}>
        <Ink ink={ink} color={colors.text} />
      </G>
    </Panel>
  );
}

export default memo(Opening);
