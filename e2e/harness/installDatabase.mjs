import { expect } from '@playwright/test';

const ADDRESS = 'history.db';

/** Runs in the page. SQLite's pool keeps a file behind a header that names it. */
async function overwritePoolFile(address) {
  const HEADER_BYTES = 4096;
  const data = await (await fetch(address)).arrayBuffer();
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('intonation-trainer');
  for await (const handle of (
    await pool.getDirectoryHandle('.opaque')
  ).values()) {
    const header = (await handle.getFile()).slice(0, HEADER_BYTES);
    if ((await header.text()).startsWith('/practice.db\0')) {
      const contents = new Blob([await header.arrayBuffer(), data]);
      await contents.stream().pipeTo(await handle.createWritable());
      return true;
    }
  }
  return false;
}

/** Goes to an empty page, which makes the app let go of the database. */
export async function leaveApp(page) {
  await page.route('**/empty.html', (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('empty.html');
}

/** Launches the app on the bytes of a SQLite file, in place of its own. */
export async function installDatabase(page, bytes) {
  await page.goto('./');
  await page.getByRole('button').first().waitFor();

  await leaveApp(page);
  await page.route(`**/${ADDRESS}`, (route) =>
    route.fulfill({ body: Buffer.from(bytes) }),
  );
  await expect(async () => {
    expect(await page.evaluate(overwritePoolFile, ADDRESS)).toBe(true);
  }).toPass();
  await page.unrouteAll();

  await page.goto('./');
  await page.getByRole('button').first().waitFor();
}
