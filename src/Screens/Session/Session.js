import ExerciseSession from './Components/ExerciseSession';

/** Plays `route.params.exercise`, then opens its result. */
export default function Session({ navigation, route }) {
  function showResult({ sessionId, result }) {
    navigation.replace('SessionResult', sessionId ? { sessionId } : { result });
  }
  return (
    <ExerciseSession exercise={route.params.exercise} onFinish={showResult} />
  );
}
