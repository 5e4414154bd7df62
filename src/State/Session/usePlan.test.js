import { act, waitFor } from '@testing-library/react-native';

import { renderScreen, testRepository } from '../../../jest/render';
import { fakeSpeaker } from '../../Device/testing/fakeDevice';
import { DUO } from '../../Model/MusicXml/testing/writeMusicXml';
import { pieceExercise } from '../../Model/Pieces/pieceExercise';
import { loadPiece } from '../Pieces/loadPiece';
import { storeImport } from '../Pieces/testing/storeImport';
import { takeBacking } from '../Sound/backingCache';
import { scaleExercise, shortOrchestra } from './testing/takes';
import { usePlan } from './usePlan';
import { usePreparedRepeat } from './usePreparedRepeat';

async function renderPlan(exercise, options) {
  const answers = [];
  function Subject() {
    usePreparedRepeat({ ...exercise });
    answers.push(usePlan(exercise));
    return null;
  }
  return { answers, ...(await renderScreen(Subject, options)) };
}

test('a scale is planned in the first render, and only once', async () => {
  const { answers } = await renderPlan(scaleExercise());
  expect(answers[0].plan.notes).toHaveLength(8);
  expect(answers.at(-1).plan).toBe(answers[0].plan);
});

test('a session finds the orchestra that Repeat has rendered', async () => {
  const { exercise } = shortOrchestra();
  const { answers, navigation } = await renderPlan(exercise, {
    leadsTo: ['Session'],
  });
  await waitFor(() => expect(fakeSpeaker.loaded.length).toBe(1));
  const [prepared] = fakeSpeaker.loaded;

  await act(async () => navigation.navigate('Session'));
  await takeBacking(answers.at(-1).plan, { referenceHz: 440 });
  expect(fakeSpeaker.loaded.map((sound) => sound === prepared)).toEqual([true]);
});

test.each([
  [undefined, { isPro: true }],
  ['pieceLocked', { isPro: false }],
  ['pieceDeleted', { isPro: true, isDeleted: true }],
])('an import has the problem %s', async (problem, { isPro, isDeleted }) => {
  const id = await storeImport(DUO);
  const repository = await testRepository();
  const piece = await loadPiece(repository, id);
  if (isDeleted) {
    await repository.deletePiece(id);
  }
  const exercise = pieceExercise(piece, 'piece', 'violin');
  const { answers } = await renderPlan(exercise, { isPro });
  expect(answers.at(-1).problem).toBe(problem);
  expect(answers.at(-1).plan?.notes.length).toBe(problem ? undefined : 5);
});
