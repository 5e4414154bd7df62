import { planExercise } from './planExercise.js';

test('a line may have any lengths and rests, tied over barlines', () => {
  const triplet = ['G4', 'A4', 'B4'].map((spelling) => ({
    spelling,
    duration: 1 / 3,
  }));
  const held = { spelling: 'C5', duration: 3.5 };
  const notes = [...triplet, { duration: 1 }, held, 'D5'];
  const params = { notes, key: 'G', mode: 'major', bpm: 60 };
  const plan = planExercise({ type: 'drill', instrument: 'violin', params });
  expect(plan.notes.map(({ onsetMs }) => Math.round(onsetMs))).toEqual([
    0, 333, 667, 2000, 5500,
  ]);
  expect(plan.notes[3].durationMs).toBe(3500);
  expect(plan.score.bars.map(({ events }) => events.length)).toEqual([5, 3]);
});
