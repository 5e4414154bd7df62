import { useCallback, useEffect, useRef } from 'react';

import FingerboardDiagram from '../../../Components/FingerboardDiagram';
import Label from '../../../Components/Label';
import { positionSign } from '../../../Model/Instruments/positions';
import { isSameSpot, positionAt } from '../utils/neck';
import Spot from './Spot';

/** The tappable notes around a position, with each position's numeral. */
export default function Neck({ view, rows, melody }) {
  const { instrument, position } = view;
  const { current } = melody;

  // A handler that never changes, so that a tap redraws two spots, not sixty.
  const tap = useRef(melody.tap);
  const onTap = useCallback((spot) => tap.current(spot), []);

  useEffect(function followMelody() {
    tap.current = melody.tap;
  });

  function renderSpot(spot) {
    return (
      <Spot
        {...spot}
        view={view}
        current={isSameSpot(spot, current) ? current : null}
        onTap={onTap}
      />
    );
  }

  function renderMargin(semitone) {
    const here = positionAt(instrument, semitone);
    return (
      here !== undefined && (
        <Label
          aria-hidden
          variant="caption"
          bold={here === position}
          color={here === position ? 'accent' : 'secondaryText'}
          maxFontSizeMultiplier={1}
        >
          {positionSign(here)}
        </Label>
      )
    );
  }

  return (
    <FingerboardDiagram
      instrument={instrument}
      {...rows}
      renderSpot={renderSpot}
      renderMargin={renderMargin}
    />
  );
}
