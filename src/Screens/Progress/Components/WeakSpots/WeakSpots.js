import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Rows from '../../../../Components/Rows';
import { freshSeed } from '../../../../Model/Exercises/randomSetup';
import { drillOn, scaleIn } from '../../../../Model/Statistics/suggestion';
import { useSettings } from '../../../../State/settings';
import { keyName } from '../../../../Translations/musicWords';
import { useFormat } from '../../../../Translations/useFormat';
import { describeTendency } from '../../utils/describeTendency';
import { semitoneOf } from '../../utils/semitoneOf';

const KEYS_SHOWN = 3;

/** The weakest notes and keys. A tap leads to a drill, a scale or the Tuner. */
function WeakSpots({ statistics, onPlay, onTune }) {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSettings();
  const { instrument, weakNotes, weakKeys } = statistics;

  function row(spot, label, more, makeExercise) {
    const record = t('progress.weak.record', {
      inTune: format.number(spot.inTune),
      tries: format.number(spot.tries),
    });
    return {
      kind: 'link',
      label,
      detail: [record, more].filter(Boolean).join(' · '),
      value: format.percent(spot.accuracyPct),
      hint: t('advice.practise'),
      trailingIcon: 'play-circle-outline',
      onPress: () => onPlay(makeExercise()),
    };
  }

  // No finger can put an open string right.
  const tuning = {
    hint: t('advice.openTuner'),
    trailingIcon: 'speedometer-outline',
    onPress: onTune,
  };
  const noteRows = weakNotes.map((note) => ({
    ...row(
      note,
      format.note(note.spelling),
      ['sharp', 'flat'].includes(note.tendency) &&
        describeTendency(note, t, format),
      () => drillOn([note.spelling], settings, freshSeed()),
    ),
    ...(semitoneOf(note, instrument) === 0 && tuning),
  }));
  const keyRows = weakKeys
    .slice(0, KEYS_SHOWN)
    .map((weak) =>
      row(weak, keyName(...weak.key.split(' '), t, format.language), null, () =>
        scaleIn(weak.key, settings),
      ),
    );
  const none = { kind: 'text', label: t('progress.weak.none') };

  return (
    <>
      <Rows
        title={t('progress.weak.notes')}
        note={noteRows.length > 0 && t('progress.weak.notesHint')}
        rows={noteRows.length > 0 ? noteRows : [none]}
      />
      {keyRows.length > 0 && (
        <Rows title={t('progress.weak.keys')} rows={keyRows} />
      )}
    </>
  );
}

export default memo(WeakSpots);
