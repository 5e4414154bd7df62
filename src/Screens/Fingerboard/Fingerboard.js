import { useMemo } from 'react';

import {
  FIRST_POSITION,
  positionSign,
  positionsOf,
} from '../../Model/Instruments/positions';
import { isMinor, keysOf } from '../../Model/Music/keys';
import { useSetting } from '../../State/settings';
import { useChoices } from '../../State/Setup/useChoices';
import { keyName, positionName } from '../../Translations/musicWords';
import { useTexts } from '../../Translations/useTexts';
import Choosers from './Components/Choosers';
import Frame from './Components/Frame';
import Neck from './Components/Neck';
import Readout from './Components/Readout';
import { MELODY_IDS } from './utils/melodies';
import { rowOf, rowsFor } from './utils/neck';
import { NO_MELODY, OWN_MELODY, useMelody } from './utils/useMelody';

// The key filter's choices; the first filters nothing.
const SCALES = [
  null,
  ...['major', 'naturalMinor'].flatMap((mode) =>
    keysOf(mode).map((key) => ({ key, mode })),
  ),
];

function InstrumentBoard({ instrument }) {
  const { t, language } = useTexts();
  const [choices, choose] = useChoices(`fingerboard.${instrument}`);
  const positions = positionsOf(instrument);
  const position = positions.includes(choices.position)
    ? choices.position
    : FIRST_POSITION;
  const scaleIndex = Math.max(
    0,
    SCALES.findIndex(
      (scale) => scale?.key === choices.key && scale?.mode === choices.mode,
    ),
  );
  const view = useMemo(
    () => ({ instrument, position, scale: SCALES[scaleIndex] }),
    [instrument, position, scaleIndex],
  );
  const melody = useMelody(view);
  // Where a melody has to shift, the header and the fingers go with it.
  const hand = melody.current?.hand;
  const shown = useMemo(
    () => (hand ? { ...view, position: hand.position, hand } : view),
    [view, hand],
  );

  function scaleName({ key, mode }) {
    return keyName(key, isMinor(mode) ? 'minor' : mode, t, language);
  }

  const choosers = [
    {
      label: t('fingerboard.position'),
      options: positions.map((value) => ({
        value,
        label: positionName(value, t),
      })),
      perLine: 2,
      value: position,
      shown: positions.includes(shown.position)
        ? positionName(shown.position, t)
        : positionSign(shown.position),
      onChange: (value) => choose({ position: value }),
    },
    {
      label: t('fingerboard.key'),
      options: SCALES.map((scale, value) => ({
        value,
        label: scale ? scaleName(scale) : t('fingerboard.allNotes'),
      })),
      perLine: 3,
      value: scaleIndex,
      onChange: (index) => choose(SCALES[index] ?? { key: null, mode: null }),
    },
    {
      label: t('fingerboard.playMelody'),
      options: [NO_MELODY, OWN_MELODY, ...MELODY_IDS].map((value) => ({
        value,
        label: t(`fingerboard.melodies.${value}`),
      })),
      perLine: 1,
      message: t('fingerboard.follow'),
      value: melody.id,
      onChange: melody.choose,
    },
  ];
  const rows = rowsFor(view, melody.id === NO_MELODY ? [] : melody.notes);
  // A note that was tapped is in view already.
  const isLed = melody.isBundled || melody.isPlaying;

  return (
    <Frame
      controls={<Choosers choosers={choosers} />}
      readout={<Readout instrument={instrument} melody={melody} />}
      legend={t('fingerboard.legend')}
      follow={isLed ? rowOf(melody.current, rows) : null}
    >
      <Neck view={shown} rows={rows} melody={melody} />
    </Frame>
  );
}

/** Where the notes lie on the player's instrument, and how they sound. */
export default function Fingerboard() {
  const instrument = useSetting('instrument');
  // One instrument's positions and taps mean nothing on another.
  return <InstrumentBoard key={instrument} instrument={instrument} />;
}
