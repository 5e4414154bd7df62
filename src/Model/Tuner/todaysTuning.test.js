import { firstSettings } from '../Settings/settings.js';
import { todaysTuning, withHeldString } from './todaysTuning.js';

const MORNING = new Date(2027, 0, 6, 8).getTime();
const HOUR_MS = 60 * 60 * 1000;

test('a string’s tuning holds for its day, reference, tuning and instrument', () => {
  const fresh = firstSettings('en');
  const held = { string: 2, cents: -12, isTicked: false };
  const settings = { ...fresh, choices: withHeldString(fresh, held, MORNING) };
  const none = [null, null, null, null];

  expect(todaysTuning(settings, MORNING + 15 * HOUR_MS)).toEqual([
    null,
    null,
    { cents: -12, isTicked: false, atMs: MORNING },
    null,
  ]);
  expect(todaysTuning(settings, MORNING + 17 * HOUR_MS)).toEqual(none);
  [{ referenceHz: 442 }, { tuning: 'just' }, { instrument: 'viola' }].forEach(
    (change) =>
      expect(todaysTuning({ ...settings, ...change }, MORNING)).toEqual(none),
  );
});
