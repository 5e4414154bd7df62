import { memo } from 'react';
import { Text } from 'react-native-svg';

import { HAND_SIGN_HEIGHT } from '../../../Model/Notation/heights';
import { useTheme } from '../../../Theme';
import { openStringName } from '../../../Translations/musicWords';
import { useTexts } from '../../../Translations/useTexts';
import Ink from './Ink';
import Panel from './Panel';

// Staff lines run this far into the next bar, or rounding would leave a seam.
// Phones cut an Svg down to whole points, and a unit can be less than one.
const OVERLAP = 2;

function joined(inks) {
  return {
    fill: inks.map(({ fill }) => fill).join(''),
    stroke: inks.map(({ stroke }) => stroke).join(''),
  };
}

/** All that stays the same in a bar, from `engraveBar`, in one `Svg`. */
function BarPicture({ layout, index, band, engraved }) {
  const { colors } = useTheme();
  const { language } = useTexts();
  const { frame, notes, handSigns, width } = engraved;
  const isLast = index === layout.bars.length - 1;
  const inkOf = (isMuted) =>
    joined(
      notes.filter((note) => note.isMuted === isMuted).map(({ ink }) => ink),
    );
  const nameOf = (string) =>
    string !== null &&
    `(${openStringName(layout.instrument, string, language)})`;

  return (
    <Panel
      band={band}
      width={width + OVERLAP}
      linesTo={layout.bars[index].width + (isLast ? 0 : OVERLAP)}
    >
      <Ink ink={inkOf(true)} color={colors.muted} />
      <Ink ink={inkOf(false)} color={colors.text} />
      <Ink ink={frame} color={colors.text} />
      {handSigns.map(({ position, string, x, y }) => (
        <Text
          key={x}
          x={x}
          y={y}
          fill={colors.text}
          fontSize={HAND_SIGN_HEIGHT}
          fontWeight="bold"
        >
          {[position, nameOf(string)].filter(Boolean).join(' ')}
        </Text>
      ))}
    </Panel>
  );
}

export default memo(BarPicture);
