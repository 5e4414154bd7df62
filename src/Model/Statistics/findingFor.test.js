import { findingFor } from './findingFor.js';
import { findingsOf, PLAYERS, shareOfRuns } from './testing/simulatedAdvice.js';
import { D_MAJOR, simulatedPlayer } from './testing/simulatedPlayer.js';

test.each(PLAYERS)('a player with $name', (player) => {
  const share = shareOfRuns(player, player.targets ? 40 : 600);
  expect(share).toBeGreaterThanOrEqual(player.within[0]);
  expect(share).toBeLessThanOrEqual(player.within[1]);
});

function flatFSharp(cents) {
  return ({ spelling }) => (spelling === 'F#4' ? cents : 0);
}

test('a finding names the note, its place and its tries', () => {
  const findings = findingsOf(1, { spread: 3, lean: flatFSharp(-18) }, 8);
  expect(findings.slice(0, 5)).toEqual(Array(5).fill(null));
  expect(findings[7]).toEqual({
    kind: 'note',
    focus: ['F#4'],
    finger: 2,
    string: 1,
    cents: expect.closeTo(-18, -1),
    tries: 8,
    leaning: 8,
  });
});

test('wrong notes make no tendency', () => {
  const findings = findingsOf(1, { spread: 3, lean: flatFSharp(-100) }, 12);
  expect(findings).toEqual(Array(12).fill(null));
});

test('a finding goes once the habit has', () => {
  const inSession = (id) => ({ lean: flatFSharp(id < 10 ? -25 : 0) });
  const findings = findingsOf(1, { spread: 2, inSession }, 14);
  expect(findings[9].kind).toBe('note');
  expect(findings[13]).toBeNull();
});

test('a habit is not told after a session that was free of it', () => {
  const inSession = (id) => ({ lean: flatFSharp(id === 10 ? 8 : -25) });
  const findings = findingsOf(1, { spread: 2, inSession }, 12);
  expect(findings.slice(9).map((found) => found?.kind)).toEqual([
    'note',
    undefined,
    'note',
  ]);
});

test('a flat instrument is told to tune at once, and no more when tuned', () => {
  const inSession = (id) => ({ lean: () => (id < 2 ? -20 : 0) });
  const findings = findingsOf(1, { spread: 3, inSession }, 9);
  expect(findings[0]).toMatchObject({
    kind: 'tuning',
    strings: [{ string: 1 }, { string: 2 }],
  });
  expect(findings.slice(2)).toEqual(Array(7).fill(null));
});

test('dragging is told, but not in a session without a beat', () => {
  const inSession = (id) => ({ lateMs: id < 6 ? 100 : null });
  const findings = findingsOf(1, { inSession }, 7);
  expect(findings[5]).toMatchObject({ kind: 'timing', tries: 48 });
  expect(findings[5].ms).toBeGreaterThan(80);
  expect(findings[6]).toBeNull();
});

test.each([0, 1, 8])('%i missed notes give no finding', (count) => {
  const notes = simulatedPlayer(1, { slips: 1 })(D_MAJOR.slice(0, count));
  expect(findingFor({ day: 1, notes }, [])).toBeNull();
});
