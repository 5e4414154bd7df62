import { memo } from 'react';
import { Path } from 'react-native-svg';

// Stems, ledger lines and brackets.
const STROKE_WIDTH = 1.5;

/** Engraved paths in one colour. */
function Ink({ ink, color }) {
  return (
    <>
      {ink.stroke !== '' && (
        <Path
          d={ink.stroke}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
        />
      )}
      <Path d={ink.fill} fill={color} />
    </>
  );
}

export default memo(Ink);
