import { useState } from 'react';

import Dialog from '../../Components/Dialog';
import LoadingState from '../../Components/LoadingState';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import Segments from '../../Components/Segments';
import { LEVELS } from '../../Model/Instruments/levels';
import { stepScale } from '../../Model/Routine/dayExercises';
import { GRADE_PCT } from '../../Model/Routine/grades';
import { stepTempo } from '../../Model/Routine/stepTempo';
import { useToday } from '../../State/History/useToday';
import { usePlace } from '../../State/Routine/queries';
import { useRoutineChoices } from '../../State/Routine/useRoutineChoices';
import { useSettings } from '../../State/settings';
import { describeExercise } from '../../Translations/describeExercise';
import { stepName, stepRow } from '../../Translations/describeRoutine';
import { useTexts } from '../../Translations/useTexts';
import Homework from './Components/Homework';
import { useOpenAt } from './utils/useOpenAt';

/** Every step of the path, to move to or to play, and the homework. */
export default function Path({ navigation }) {
  const { t, format } = useTexts();
  const settings = useSettings();
  const today = useToday();
  const query = usePlace(today);
  const { moveTo } = useRoutineChoices(today);
  const [chosenLevel, setChosenLevel] = useState(null);
  const [opened, setOpened] = useState(null);
  const { scroller, target } = useOpenAt();
  const place = query.data;

  if (!place) {
    return (
      <Page>
        <LoadingState query={query} />
      </Page>
    );
  }

  const level = chosenLevel ?? place.current?.level ?? settings.level;
  const rows = place.steps
    .filter((step) => step.level === level)
    .map((step) => ({
      kind: 'link',
      ...stepRow(step, place, t, format),
      ...(step.id === place.current?.id && target),
      onPress: () => setOpened(step),
    }));
  const exercise =
    opened &&
    stepScale(opened, settings, {
      bpm: stepTempo(opened, settings.defaultBpm),
    });

  function action(name, act) {
    function onPress() {
      setOpened(null);
      act();
    }
    return { label: t(`routine.path.${name}`), onPress };
  }

  return (
    <Page scroller={scroller}>
      <Homework />
      <Segments
        label={t('routine.path.level')}
        options={Object.keys(LEVELS).map((value) => ({
          value,
          label: t(`common.levels.${value}`),
        }))}
        value={level}
        onChange={setChosenLevel}
      />
      <Rows
        rows={rows}
        note={t('routine.path.rule', {
          good: format.percent(GRADE_PCT.good),
        })}
      />
      {opened && (
        <Dialog
          title={stepName(opened, t, format.language)}
          message={describeExercise(exercise, t, format.language).detail}
          actions={[
            opened.id !== place.current?.id &&
              action('move', () => moveTo(opened)),
            action('play', () => navigation.navigate('Session', { exercise })),
          ].filter(Boolean)}
          onClose={() => setOpened(null)}
        />
      )}
    </Page>
  );
}
