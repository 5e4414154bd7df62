import { useTranslation } from 'react-i18next';

import AdviceCard from '../../../../Components/AdviceCard';
import Button from '../../../../Components/Button';
import { freshSeed } from '../../../../Model/Exercises/randomSetup';
import { wasHeard } from '../../../../Model/Statistics/sessionRules';
import { drillOn, remedyFor } from '../../../../Model/Statistics/suggestion';
import { notesToMend } from '../../../../Model/Statistics/worstNotes';
import { useSettings } from '../../../../State/settings';
import { describeFinding } from '../../../../Translations/describeFinding';
import { useFormat } from '../../../../Translations/useFormat';
import DrillOutcome from '../DrillOutcome';

/** The one thing to learn from a session, and the button that works on it. */
export default function Advice({ review, onPlay, onTune }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { result, finding, drill } = review;
  const { exercise, notes } = result;
  const settings = { ...useSettings(), instrument: exercise.instrument };

  const tunerButton = (
    <Button
      icon="speedometer-outline"
      label={t('advice.openTuner')}
      onPress={onTune}
    />
  );

  function practiseButton(makeExercise) {
    return (
      <Button
        icon="play"
        label={t('advice.practise')}
        onPress={() => onPlay(makeExercise(freshSeed()))}
      />
    );
  }

  if (!wasHeard(result)) {
    return (
      <AdviceCard
        icon="mic-off-outline"
        title={t('advice.unheard.title')}
        message={t('advice.unheard.message')}
      >
        {tunerButton}
      </AdviceCard>
    );
  }

  // A drill's finding would be the one that led to it, told again.
  if (drill && finding?.kind !== 'tuning') {
    return <DrillOutcome drill={drill} />;
  }

  if (finding) {
    const words = describeFinding(finding, exercise.instrument, t, format);
    return (
      <AdviceCard
        icon="bulb-outline"
        title={words.title}
        message={words.sentence}
      >
        {finding.kind === 'tuning'
          ? tunerButton
          : practiseButton((seed) =>
              remedyFor(finding, exercise, settings, seed),
            )}
      </AdviceCard>
    );
  }

  if (notes.every(({ verdict }) => verdict === 'inTune')) {
    return (
      <AdviceCard
        icon="checkmark-circle"
        color="inTune"
        title={t('advice.clean.title')}
        message={t('advice.clean.message', { cents: result.toleranceCents })}
      />
    );
  }

  const { areOpen, spellings } = notesToMend(notes);
  const hasNotes = spellings.length > 0;
  const names = spellings.map((spelling) => format.note(spelling)).join(', ');
  const message = [
    t('advice.none.message'),
    hasNotes &&
      t(areOpen ? 'advice.none.open' : 'advice.none.stopped', { notes: names }),
  ];
  return (
    <AdviceCard
      icon="bulb-outline"
      title={t('advice.none.title')}
      message={message.filter(Boolean).join(' ')}
    >
      {hasNotes &&
        (areOpen
          ? tunerButton
          : practiseButton((seed) => drillOn(spellings, settings, seed)))}
    </AdviceCard>
  );
}
