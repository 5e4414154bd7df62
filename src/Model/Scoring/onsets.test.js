import { playNotes, toPcm } from '../Pitch/testing/player.js';
import { meanBy } from '../numbers.js';
import { reverberate } from '../Timing/testing/room.js';
import { lineOf, namesOf, scoreTake } from './testing/takes.js';

function scoreInRoom(played, line, instrument, room = {}) {
  const samples = toPcm(reverberate(playNotes(played), room));
  return scoreTake(samples, line, { instrument });
}

// The notes' length puts each onset at another place in its frame.
const scale = lineOf([48, 50, 52, 53, 55, 57, 59, 60], 303);

test.each([
  ['plucks', 'guitar', { attackMs: 2, decayMs: 150, durationMs: 230 }, 7],
  ['slurs', 'viola', { attackMs: 20, durationMs: 323 }, 4],
])('%s in a room are timed to a few ms', (_, instrument, style, mostMs) => {
  const played = scale.map((note) => ({ ...note, ...style }));
  const verdicts = scoreInRoom(played, scale, instrument);
  const errorMs = meanBy(verdicts, (v) => Math.abs(v.onsetErrorMs));
  expect(errorMs).toBeLessThan(mostMs);
});

test('bow changes are heard where the room holds the level up', () => {
  const line = lineOf([76, 76, 76, 76]);
  const harmonics = [1, 0.3, 0.2, 0.15, 0.1, 0.1];
  const style = { durationMs: 470, attackMs: 40, vibratoCents: 30, harmonics };
  const played = line.map((note) => ({ ...note, ...style }));
  const hall = { rt60Ms: 800, directDb: 0 };
  const verdicts = scoreInRoom(played, line, 'violin', hall);
  expect(namesOf(verdicts)).not.toContain('missed');
});
