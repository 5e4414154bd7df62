import { createPlaybackAnchor } from './createPlaybackAnchor.js';

function setUp() {
  let wallMs = 0;
  const anchor = createPlaybackAnchor(() => wallMs);
  /** Polls ten times a second while chunks arrive on time. */
  function play(ms, positionAt, lostMs = 0) {
    for (const end = wallMs + ms; wallMs < end;) {
      wallMs += 100;
      anchor.reportStream(wallMs - lostMs);
      anchor.reportPosition(positionAt(wallMs));
    }
  }
  return { anchor, play };
}

test('waits for a position that moves, and ignores one that has stopped', () => {
  const { anchor, play } = setUp();
  play(200, () => null);
  play(200, () => 0);
  expect(anchor.startMs()).toBeNull();
  play(1000, (ms) => ms - 430);
  play(9000, () => 970);
  expect(anchor.startMs()).toBe(430);
});

test('sees through a position that is updated only now and then', () => {
  const { anchor, play } = setUp();
  play(6000, (ms) => 43 * Math.floor((ms - 150) / 43));
  expect(Math.abs(anchor.startMs() - 150)).toBeLessThan(10);
});

test('one position from the future neither moves it nor stops it', () => {
  const { anchor, play } = setUp();
  play(2000, (ms) => ms - 150);
  play(100, () => 600000);
  expect(anchor.startMs()).toBe(150);
  play(6000, (ms) => ms - 160);
  expect(anchor.startMs()).toBe(160);
});

test('follows a microphone that has lost samples', () => {
  const { anchor, play } = setUp();
  play(6000, (ms) => ms - 150);
  play(3500, (ms) => ms - 150, 80);
  expect(anchor.startMs()).toBe(70);
});
