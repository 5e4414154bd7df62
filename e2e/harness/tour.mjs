import i18next from 'i18next';
import { readFileSync } from 'node:fs';

function translatorFor(language) {
  const file = new URL(
    `../../src/Translations/${language}.json`,
    import.meta.url,
  );
  const translation = JSON.parse(readFileSync(file, 'utf8'));
  const instance = i18next.createInstance();
  instance.init({ lng: language, resources: { [language]: { translation } } });
  return instance.t;
}

/**
 * A walk through every screen from Practice home. At each step one thing is
 * tapped and another then shows. A step with no name only leads back.
 * @param {boolean} [options.isRepeated] Leaves out the day's practice, which it
 *   would use up, and the backup, which is slow.
 * @returns {{name?: string, tap: Locator, shows: Locator}[]}
 */
export function tourOf(page, language, { hasHistory = true, isRepeated } = {}) {
  const t = translatorFor(language);
  const find = (role, key, exact) =>
    page
      .getByRole(role, { name: t(key), exact })
      .filter({ visible: true })
      .first();
  const button = (key) => find('button', key, true);
  const row = (key) =>
    page
      .getByRole('button', { name: new RegExp(`^${t(key)}`) })
      .filter({ visible: true })
      .first();
  const text = (key) =>
    page.getByText(t(key), { exact: true }).filter({ visible: true }).first();
  const tab = (name) => find('tab', `common.tabs.${name}Tab`, true);
  const start = button('common.start');
  const home = row('home.modes.scale');
  const settings = find('combobox', 'settings.instrument', true);
  const piece = page.getByRole('button', { name: /^Ode to Joy/ }).first();
  const back = (shows) => ({
    tap: button('common.back'),
    shows,
  });

  return [
    { name: 'Scale setup', tap: home, shows: start },
    {
      name: 'Scale setup, unfolded',
      tap: button('setup.more'),
      shows: text('setup.drone'),
    },
    // The fold is stored, and the next tour must find it closed.
    { tap: button('setup.more'), shows: start },
    { name: 'Session', tap: start, shows: button('session.pause') },
    {
      name: 'Session, paused',
      tap: button('session.pause'),
      shows: button('session.resume'),
    },
    {
      name: 'Result, unsaved',
      tap: button('common.stop'),
      shows: text('result.notSaved'),
    },
    { name: 'Practice home', tap: button('common.done'), shows: home },
    ...(isRepeated
      ? []
      : [
          // A later tour on the same day finds the open strings skipped already.
          {
            name: 'Routine',
            tap: button('routine.start'),
            shows: button('routine.end'),
          },
          { tap: button('session.skip'), shows: button('session.pause') },
          {
            name: 'Between exercises',
            tap: button('session.pause'),
            shows: button('routine.goOn'),
          },
          { tap: button('routine.end'), shows: home },
        ]),
    {
      name: 'Your path',
      tap: row('common.screens.Path'),
      shows: text('routine.path.current'),
    },
    back(home),
    { name: 'Random notes setup', tap: row('home.modes.random'), shows: start },
    back(home),
    { name: 'Pieces', tap: row('home.modes.piece'), shows: piece },
    { name: 'Piece setup', tap: piece, shows: start },
    back(piece),
    back(home),
    { name: 'Orchestra mode', tap: row('home.modes.orchestra'), shows: piece },
    { name: 'Orchestra setup', tap: piece, shows: start },
    back(piece),
    back(home),
    { name: 'Metronome', tap: row('common.screens.Metronome'), shows: start },
    back(home),
    { name: 'Tuner', tap: tab('Tuner'), shows: text('settings.reference') },
    {
      name: 'Fingerboard',
      tap: tab('Fingerboard'),
      shows: text('fingerboard.tapOne'),
    },
    {
      name: 'Progress',
      tap: tab('Progress'),
      shows: text(hasHistory ? 'progress.time' : 'progress.empty.title'),
    },
    ...(hasHistory
      ? [
          {
            name: 'Progress, all time',
            tap: find('radio', 'progress.periods.all', true),
            shows: page.getByText(t('progress.charts.accuracyPct')).first(),
          },
          { tap: tab('Practice'), shows: home },
          {
            name: 'Session result',
            tap: page.getByRole('button', { name: /^\d+\s?%/ }).first(),
            shows: text('result.chart.title'),
          },
          back(home),
        ]
      : []),
    { name: 'Settings', tap: tab('Settings'), shows: settings },
    {
      name: 'Profiles',
      tap: row('common.screens.Profiles'),
      shows: row('profiles.add'),
    },
    {
      name: 'Profile name',
      tap: row('profiles.add'),
      shows: button('profiles.save'),
    },
    { tap: button('common.cancel'), shows: row('profiles.add') },
    back(settings),
    ...(isRepeated
      ? []
      : [
          {
            name: 'Backup saved',
            tap: row('backup.save'),
            shows: text('backup.saved'),
          },
          { tap: button('common.close'), shows: settings },
        ]),
    {
      name: 'Audio delay',
      tap: row('common.screens.AudioDelay'),
      shows: text('delay.why'),
    },
    back(settings),
    { name: 'Paywall', tap: row('pro.get'), shows: text('pro.headline') },
    back(settings),
    {
      name: 'Help',
      tap: row('common.screens.Help'),
      shows: text('help.cents.text'),
    },
    back(settings),
    {
      name: 'Privacy',
      tap: row('common.screens.Privacy'),
      shows: text('legal.privacy.microphone.title'),
    },
    back(settings),
    {
      name: 'Delete question',
      tap: row('settings.deleteAll'),
      shows: button('common.cancel'),
    },
    { tap: button('common.cancel'), shows: settings },
    {
      name: 'Licences',
      tap: row('common.screens.Licences'),
      shows: text('settings.licences.font'),
    },
  ];
}
