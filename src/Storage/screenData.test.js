import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

// The clocks change at 02:00 in Berlin, at midnight in Santiago, and by half
// an hour on Lord Howe Island. Kiritimati is 14 hours ahead of UTC.
test.each([
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('every statistic agrees with a naive recomputation in %s', (zone) => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [join(__dirname, 'testing/checkStatistics.mjs')],
    { encoding: 'utf8', env: { ...process.env, TZ: zone } },
  );
  expect(status === 0 ? '' : stderr || 'killed').toBe('');
});
