import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { openStringCents } from '../../Model/Instruments/targetPitch';
import { hzToMidi, midiToHz } from '../../Model/Music/frequency';
import { createSteadier } from '../../Model/Tuner/createSteadier';
import { createStringCheck } from '../../Model/Tuner/createStringCheck';
import { withHeldString } from '../../Model/Tuner/todaysTuning';
import { useMeter } from '../Microphone/useMeter';
import { useSetting, useUpdateSettings } from '../settings';
import { useReadings } from './useReadings';
import { useReferenceTone } from './useReferenceTone';

const UNCHECKED = { ticks: [], chosen: null };

/**
 * Measures the player against the open strings, or against the nearest note,
 * and keeps how each string was last held as today's tuning.
 *
 * @param {(guidance: object) => ?string} options.adviceFor The needle's words
 *   for what `createStringCheck` hears.
 * @returns The needle's `meter`, whose pitch also has the `guidance`; `ticks`
 *   by string; the `chosen` string; `pickString`, which sounds and chooses one;
 *   `isSounding`; and what `useReadings` returns.
 */
export function useTuner({ permission, isChromatic, adviceFor }) {
  const instrument = useSetting('instrument');
  const referenceHz = useSetting('referenceHz');
  const tuning = useSetting('tuning');
  const toleranceCents = useSetting('toleranceCents');
  const updateSettings = useUpdateSettings();
  const meter = useMeter('tuner');
  const tone = useReferenceTone();
  const [checked, setChecked] = useState(UNCHECKED);
  const listener = useRef(null);
  const targets = useMemo(
    () => openStringCents(instrument, tuning),
    [instrument, tuning],
  );

  function guided(pitch, atMs) {
    const pitchCents = 100 * hzToMidi(pitch.hz, referenceHz);
    const guidance = listener.current.check.hear(atMs, pitchCents);
    const { cents } = guidance;
    return { ...pitch, cents, guidance, advice: adviceFor(guidance) };
  }

  const readings = useReadings(permission, instrument, (reading) => {
    if (!tone.isIn(reading)) {
      const pitch = listener.current.steady(reading);
      const isGuided = pitch !== null && !isChromatic;
      meter.show(reading, isGuided ? guided(pitch, reading.atMs) : pitch);
    }
  });

  const keep = useEffectEvent((held) => {
    setChecked(({ ticks, chosen }) => ({
      ticks: targets.map((_, string) =>
        string === held.string ? held.isTicked : ticks[string],
      ),
      chosen: held.isTicked ? null : chosen,
    }));
    updateSettings((settings) => ({
      choices: withHeldString(settings, held, Date.now()),
    }));
  });

  useEffect(
    function startAfresh() {
      listener.current = {
        steady: createSteadier(referenceHz),
        check: createStringCheck({
          targets,
          toleranceCents,
          onHeld: (held) => keep(held),
        }),
      };
      return function forget() {
        setChecked(UNCHECKED);
        meter.clear();
      };
    },
    [
      targets,
      referenceHz,
      toleranceCents,
      isChromatic,
      readings.isListening,
      meter,
    ],
  );

  function pickString(string) {
    tone.play(midiToHz(targets[string] / 100, referenceHz));
    meter.clear();
    listener.current.check.choose(string);
    setChecked(({ ticks }) => ({ ticks, chosen: string }));
  }

  return {
    ...readings,
    ...checked,
    meter,
    pickString,
    isSounding: tone.isSounding,
    isDone: checked.ticks.length > 0 && checked.ticks.every(Boolean),
  };
}
