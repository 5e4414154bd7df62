import { Path } from 'react-native-svg';

// Stems, ledger lines and brackets.
const STROKE_WIDTH = 1.5;
const BOLDER_BY = 0.7;

/**
 * Engraved paths in one colour.
 * @param {boolean} [props.isBold] Thick enough to hide the same ink under it.
 */
export default function Ink({ ink, color, isBold }) {
  const extra = isBold ? BOLDER_BY : 0;
  return (
    <>
      {ink.stroke !== '' && (
        <Path
          d={ink.stroke}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH + extra}
        />
      )}
      {ink.fill !== '' && (
        <Path
          d={ink.fill}
          fill={color}
          stroke={isBold ? color : undefined}
          strokeWidth={extra}
        />
      )}
    </>
  );
}
