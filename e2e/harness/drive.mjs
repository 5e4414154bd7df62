import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';

const SAMPLE_RATE = 44100;

/** Steps that a player takes in the app, on a Playwright page. */
export function drive(page, wavPath) {
  const visible = (locator) => locator.filter({ visible: true });
  const byRole = (role, name) =>
    visible(page.getByRole(role, { name, exact: true }));

  const app = {
    page,
    button: (name) => byRole('button', name),
    text: (text) => visible(page.getByText(text, { exact: true })),
    field: (name) => byRole('textbox', name),
    tap: (name, role = 'button') => byRole(role, name).click(),
    tab: (name) => byRole('tab', name).click(),
    pick: (name, label) => byRole('combobox', name).selectOption({ label }),

    async enter(name, text) {
      await app.field(name).fill(text);
      await app.field(name).blur();
    },

    /** Sets what the microphone hears, from each time that it is opened. */
    hear(samples) {
      const wav = new wavefile.WaveFile();
      wav.fromScratch(1, SAMPLE_RATE, '16', samples);
      writeFileSync(wavPath, wav.toBuffer());
    },

    /** Changes the stand-in store from the next launch on. */
    setStore: (state) =>
      page.evaluate(
        (json) => localStorage.setItem('billingStandIn', json),
        JSON.stringify(state),
      ),

    /** Goes through the first launch in English, to Practice. */
    async onboard({ instrument = 'Violin', level = 'Beginner' } = {}) {
      await page.goto('./');
      await app.tap(instrument, 'radio');
      await app.tap(level, 'radio');
      await app.tap('Next');
      await app.tap('Continue');
      await page.getByRole('tablist').waitFor();
    },

    async restart() {
      await page.reload();
      await page.getByRole('tablist').waitFor();
    },
  };
  app.hear(new Int16Array(SAMPLE_RATE));
  return app;
}
