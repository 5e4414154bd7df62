import { memo } from 'react';

import Rows from '../../../../Components/Rows';
import { useSettings } from '../../../../State/settings';
import { keyName } from '../../../../Translations/musicWords';
import { useTexts } from '../../../../Translations/useTexts';
import { describeWeakness } from '../../utils/describeTendency';
import { drillOn, needsTuning, scaleIn } from '../../utils/remedies';

const KEYS_SHOWN = 3;

/** The weakest notes and keys. A tap leads to a drill, a scale or the Tuner. */
function WeakSpots({ statistics, onPlay, onTune }) {
  const { t, format } = useTexts();
  const settings = useSettings();
  const { instrument, weakNotes, weakKeys } = statistics;

  function recordOf({ inTune, tries }) {
    return t('progress.weak.record', {
      inTune: format.number(inTune),
      tries: format.number(tries),
    });
  }

  /** A note that was late or missed may well have been in tune. */
  function whatIsWeak(note) {
    const weakness = describeWeakness(note, t, format);
    return 'count' in note.weakness
      ? weakness
      : `${recordOf(note)} · ${weakness}`;
  }

  function row(spot, label, detail, makeExercise) {
    return {
      kind: 'link',
      label,
      detail,
      value: format.percent(spot.accuracyPct),
      hint: t('advice.practise'),
      trailingIcon: 'play-circle-outline',
      onPress: () => onPlay(makeExercise()),
    };
  }

  const tuning = {
    hint: t('advice.openTuner'),
    trailingIcon: 'speedometer-outline',
    onPress: onTune,
  };
  const noteRows = weakNotes.map((note) => ({
    ...row(note, format.note(note.spelling), whatIsWeak(note), () =>
      drillOn(note, settings),
    ),
    ...(needsTuning(note, instrument) && tuning),
  }));
  const keyRows = weakKeys
    .slice(0, KEYS_SHOWN)
    .map((weak) =>
      row(
        weak,
        keyName(...weak.key.split(' '), t, format.language),
        recordOf(weak),
        () => scaleIn(weak.key, settings),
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
