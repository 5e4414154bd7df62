import i18next from '../../../Translations';
import { formatsFor } from '../../../Translations/formatsFor';
import { describeStatus } from './describeStatus';

function statusOf(state, onsetMs, unscored = []) {
  const notes = [{ spelling: 'G2', onsetMs }];
  const plan = { pacing: 'timed', notes, unscored };
  const session = { plan, targetIndex: 0, ...state };
  return Object.values(describeStatus(session, i18next.t, formatsFor('en')));
}

test.each([
  ['countIn', false, 0, ['Count-in', 'Start on G2']],
  ['countIn', false, 2000, ['Count-in', 'Rest first, then G2']],
  ['playing', false, 2000, ['Rest', 'Rest first, then G2']],
  ['playing', true, 2000, ['Play along', null]],
])('%s, entered %s, first note at %d ms', (phase, hasEntered, ms, words) => {
  expect(statusOf({ phase, hasEntered }, ms)).toEqual(words);
});

test('names no note to start on when a grey one comes first', () => {
  const status = statusOf({ phase: 'countIn' }, 500, [{ onsetMs: 0 }]);
  expect(status).toEqual(['Count-in', null]);
});
