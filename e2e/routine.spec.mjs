import { openDatabase } from '../src/Device/database.node.js';
import { planExercise } from '../src/Model/Exercises/planExercise.js';
import { INSTRUMENTS } from '../src/Model/Instruments/instruments.js';
import { DAY_MS, localDay } from '../src/Model/Statistics/days.js';
import { openRepository } from '../src/Storage/openRepository.js';
import { loadDayPlan } from '../src/Storage/routineData.js';
import { FIRST_DAY, playerOn } from '../src/Storage/testing/practiseDays.js';
import { playAlong, takeOf, unhurriedTake } from './harness/playAlong.mjs';
import { expect, test } from './harness/test.mjs';

const STRING_MS = 2000;
const ONE_EXERCISE = { timeout: 60000 };

/** The exercises of a new violinist's five minutes, for the pupil to learn. */
async function firstDay() {
  const repository = await openRepository(await openDatabase());
  const player = playerOn(localDay(Date.now()) - FIRST_DAY, {
    instrument: 'violin',
    level: 'beginner',
  });
  const { planned } = await loadDayPlan(repository, player);
  return planned
    .filter(({ exercise }) => exercise)
    .map(({ exercise }) => planExercise(exercise));
}

test('one tap plays a beginner’s first day, and the next has moved on', async ({
  app,
  page,
}) => {
  test.setTimeout(420000);
  const learn = (take) => page.evaluate((next) => (window.take = next), take);
  const countdown = app.text(/^Starts in \d$/);
  await page.addInitScript(playAlong);
  await app.onboard();
  await expect(app.text('Step 1: D major')).toBeVisible();

  await learn(unhurriedTake(INSTRUMENTS.violin.strings, STRING_MS));
  await app.tap('Start today’s practice');
  await expect(countdown).toBeVisible(ONE_EXERCISE);
  const plans = await firstDay();
  for (const plan of plans) {
    await learn(takeOf(plan));
    await expect(app.button('Skip exercise')).toBeVisible();
    await expect(app.button('Skip exercise')).toBeHidden(ONE_EXERCISE);
    await expect(app.text('100%')).toBeVisible();
  }

  await expect(app.text('Done for today')).toBeVisible();
  const { length } = plans;
  await expect(
    app.text(`${length} exercises played · ${length} went well`),
  ).toBeVisible();
  await expect(app.text('Step 1: D major')).toBeVisible();
  await expect(app.text('Step 2: A major')).toBeVisible();

  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await app.restart();
  await expect(app.text('Step 2: A major')).toBeVisible();
  await expect(app.text('Review: D major')).toBeVisible();
  await expect(app.button('Start today’s practice')).toBeVisible();
});
