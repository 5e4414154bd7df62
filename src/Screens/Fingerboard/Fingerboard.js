import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_POSITION, positionsOf } from '../../Model/Instruments/positions';
import { isMinor, keysOf } from '../../Model/Music/keys';
import { useSetting } from '../../State/settings';
import { keyName, positionName } from '../../Translations/musicWords';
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
  const { t, i18n } = useTranslation();
  const [position, setPosition] = useState(FIRST_POSITION);
  const [scaleIndex, setScaleIndex] = useState(0);
  const view = useMemo(
    () => ({ instrument, position, scale: SCALES[scaleIndex] }),
    [instrument, position, scaleIndex],
  );
  const melody = useMelody(view);

  function scaleName({ key, mode }) {
    return keyName(key, isMinor(mode) ? 'minor' : mode, t, i18n.language);
  }

  const choosers = [
    {
      label: t('fingerboard.position'),
      options: positionsOf(instrument).map((value) => ({
        value,
        label: positionName(value, t),
      })),
      perLine: 2,
      value: position,
      onChange: setPosition,
    },
    {
      label: t('fingerboard.key'),
      options: SCALES.map((scale, value) => ({
        value,
        label: scale ? scaleName(scale) : t('fingerboard.allNotes'),
      })),
      perLine: 3,
      value: scaleIndex,
      onChange: setScaleIndex,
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
      <Neck view={view} rows={rows} melody={melody} />
    </Frame>
  );
}

/** Where the notes lie on the player's instrument, and how they sound. */
export default function Fingerboard() {
  const instrument = useSetting('instrument');
  // One instrument's positions and taps mean nothing on another.
  return <InstrumentBoard key={instrument} instrument={instrument} />;
}
