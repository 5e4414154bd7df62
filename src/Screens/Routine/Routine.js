import { useEffect, useState } from 'react';

import Button from '../../Components/Button';
import Dialog from '../../Components/Dialog';
import HandOver from '../../Components/HandOver';
import LoadingState from '../../Components/LoadingState';
import Page from '../../Components/Page';
import { wasPlayedThrough } from '../../Model/Routine/grades';
import { useToday } from '../../State/History/useToday';
import { useDay } from '../../State/Routine/queries';
import { useRoutineChoices } from '../../State/Routine/useRoutineChoices';
import { reasonForNext } from '../../Translations/describeRoutine';
import { useTexts } from '../../Translations/useTexts';
import ExerciseSession from '../Session/Components/ExerciseSession';
import DoneForToday from './Components/DoneForToday';
import StringsFirst from './Components/StringsFirst';
import { useRetuning } from './utils/useRetuning';
import { useTuningOffer } from './utils/useTuningOffer';

// A day that was begun before midnight can be finished this long after it.
const PAST_MIDNIGHT_MS = 2 * 60 * 60 * 1000;

/**
 * Plays what is left of `route.params.day`, hands-free. It keeps no place of
 * its own: what comes next always follows from the day's sessions.
 */
export default function Routine({ navigation, route }) {
  const { t } = useTexts();
  const query = useDay(route.params.day);
  const { skip, addMinutes } = useRoutineChoices(route.params.day);
  const [playing, setPlaying] = useState(null);
  const [result, setResult] = useState(null);
  const [skips, setSkips] = useState(0);
  // Data from before the last run or choice would offer the same item again.
  const day = query.isFetching ? undefined : query.data;
  const isOutdated = useToday(PAST_MIDNIGHT_MS) > route.params.day;
  useRetuning(result, route.params.day);
  const offer = useTuningOffer(result, function playAgain(exercise) {
    // It was the tuning that made the run poor, so it needs no easier repeat.
    if (day?.next?.isRepeat) {
      skip(day.next);
    }
    const item = { key: 'inOwnTuning', exercise };
    setPlaying({ item, reason: t('routine.again.plain') });
  });

  useEffect(
    function leaveForNewDay() {
      if (isOutdated) {
        navigation.popToTop();
      }
    },
    [isOutdated, navigation],
  );

  function finish(outcome) {
    if (!outcome.sessionId && wasPlayedThrough(outcome.result)) {
      // It could not be saved, and its result offers to try again.
      navigation.replace('SessionResult', { result: outcome.result });
      return;
    }
    setResult(outcome.result);
    setPlaying(null);
  }

  function skipNext() {
    if (day?.next) {
      skip(day.next);
      setResult((last) => (last && wasPlayedThrough(last) ? last : null));
      setSkips(skips + 1);
    }
  }

  function skipPlaying() {
    skip(playing.item);
    setResult(null);
    setSkips(skips + 1);
    setPlaying(null);
  }

  if (playing) {
    return (
      <ExerciseSession
        isHandsFree
        exercise={playing.item.exercise}
        inRoutine={{ caption: playing.reason, onSkip: skipPlaying }}
        onFinish={finish}
      />
    );
  }
  if (query.isError || (!day && !result && skips === 0)) {
    const back = (
      <Button label={t('common.back')} onPress={navigation.goBack} />
    );
    return (
      <Page footer={back}>
        <LoadingState query={query} />
      </Page>
    );
  }
  if (day?.next?.role === 'strings' && !result) {
    return <StringsFirst onSkip={skipNext} onEnd={navigation.goBack} />;
  }
  if (day?.outcome && !result) {
    return (
      <DoneForToday
        day={day}
        onMore={() => addMinutes(day.items)}
        onDone={navigation.goBack}
      />
    );
  }

  const exercise = day?.next?.exercise;
  const reason = day?.next ? reasonForNext(day, t) : t('routine.wasLast');
  return (
    <>
      <HandOver
        key={`${skips} ${Boolean(offer)}`}
        result={result}
        next={day && !offer ? { exercise, reason } : null}
        onGo={() =>
          exercise ? setPlaying({ item: day.next, reason }) : setResult(null)
        }
        onSkip={day?.outcome ? undefined : skipNext}
        onEnd={day?.outcome ? () => setResult(null) : navigation.goBack}
      />
      {offer && <Dialog {...offer} />}
    </>
  );
}
