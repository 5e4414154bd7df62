import { expect, test } from './harness/test.mjs';

const ITALIAN = [
  'Studio',
  'Accordatore',
  'Tastiera',
  'Progressi',
  'Impostazioni',
];

test('check 11: the language switches', async ({ app, page }) => {
  await app.onboard();
  await app.tab('Settings');
  await app.pick('Language', 'Italiano');
  await expect(page.getByRole('tab')).toContainText(ITALIAN);

  // The next launch must find it saved.
  await app.tap('Ripristina gli acquisti');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.restart();
  await expect(page.getByRole('tab')).toContainText(ITALIAN);
});

test('a second tab is turned away, and the data stays', async ({
  app,
  page,
  context,
}) => {
  await app.onboard({ instrument: 'Cello' });
  const second = await context.newPage();
  await second.goto('./');
  await expect(
    second.getByText('The app is open in another tab'),
  ).toBeVisible();

  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await second.getByRole('tab', { name: 'Settings' }).click();
  await expect(second.getByLabel('Instrument')).toHaveValue('cello');
});
