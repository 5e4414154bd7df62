import { openDatabase as openInMemory } from './database.node';
import { PLATFORMS, startPhone } from './testing/Native/startPhone';

const SCHEMA = [
  ['CREATE TABLE parent (id INTEGER PRIMARY KEY, at INTEGER, name TEXT)'],
  ['CREATE TABLE child (id INTEGER)'],
];
const ADD_PARENT = 'INSERT INTO parent VALUES (?, ?, ?)';

function openOn(platform) {
  if (platform === 'node') {
    return openInMemory();
  }
  startPhone(platform);
  return require('./database').openDatabase();
}

describe.each([...PLATFORMS, 'node'])('on %s', (platform) => {
  let database;

  beforeEach(async () => {
    database = await openOn(platform);
    await database.batch(SCHEMA);
  });

  test('reads back times, text and nulls', async () => {
    await database.batch([
      [ADD_PARENT, [1, 1799216477277, 'Étude “Ré” 🎻']],
      [ADD_PARENT, [2, null, null]],
    ]);

    expect(await database.query('SELECT * FROM parent')).toEqual([
      { id: 1, at: 1799216477277, name: 'Étude “Ré” 🎻' },
      { id: 2, at: null, name: null },
    ]);
    expect(await database.query('SELECT * FROM child')).toEqual([]);
  });

  test('a batch applies all its statements or none', async () => {
    const batch = [1, 1, 2].map((id) => [ADD_PARENT, [id, 0, '']]);

    await expect(database.batch(batch)).rejects.toThrow(/UNIQUE/);
    expect(await database.query('SELECT * FROM parent')).toEqual([]);
  });

  test('a bad statement rejects and holds up nothing', async () => {
    await expect(database.query('SELECT * FROM nowhere')).rejects.toThrow(
      /nowhere/,
    );
    expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  test('closing waits for writes, and later calls reject', async () => {
    const written = database.batch([[ADD_PARENT, [1, 0, '']]]);
    await database.close();

    await written;
    await expect(database.query('SELECT 1')).rejects.toBeDefined();
  });
});

describe.each(PLATFORMS)('the files on %s', (platform) => {
  const NAMES = 'SELECT name FROM parent';
  const naming = (name) => (database) =>
    database.batch([...SCHEMA, [ADD_PARENT, [1, 0, name]]]);
  let disk;
  let device;
  let database;

  beforeEach(async () => {
    ({ disk } = startPhone(platform));
    device = require('./database');
    database = await device.openDatabase();
    await naming('old')(database);
  });

  test('a replaced database is set aside, until all is erased', async () => {
    await database.close();
    await device.replaceDatabase(naming('new'));

    database = await device.openDatabase();
    expect(await database.query(NAMES)).toEqual([{ name: 'new' }]);
    const [[, aside]] = [...disk.databases].filter(([path]) =>
      /damaged/.test(path),
    );
    expect(await (await aside).query(NAMES)).toEqual([{ name: 'old' }]);

    await database.erase(naming('kept'));
    expect(await database.query(NAMES)).toEqual([{ name: 'kept' }]);
    expect(disk.databases.size).toBe(1);
  });

  test('a failed replacement leaves the old database, and no copy', async () => {
    await database.close();
    const fail = () => Promise.reject(new Error('Cancelled'));
    await expect(device.replaceDatabase(fail)).rejects.toThrow('Cancelled');
    expect(disk.databases.size).toBe(1);
    database = await device.openDatabase();
    expect(await database.query(NAMES)).toEqual([{ name: 'old' }]);
  });

  test('erasing works on a disk with no room for a second file', async () => {
    await database.erase((fresh) =>
      disk.databases.size > 1
        ? Promise.reject(new Error('database or disk is full'))
        : naming('kept')(fresh),
    );
    expect(await database.query(NAMES)).toEqual([{ name: 'kept' }]);
  });

  test('wherever erasing is cut short, the old file or the new one opens', async () => {
    const moments = [];
    for (const change of ['set', 'delete']) {
      disk.databases[change] = (...args) => {
        const result = Map.prototype[change].apply(disk.databases, args);
        moments.push(new Map(disk.databases));
        return result;
      };
    }
    await database.erase(naming('kept'));

    const found = [];
    for (const files of moments) {
      const phone = startPhone(platform);
      files.forEach((file, path) => phone.disk.databases.set(path, file));
      const reopened = await require('./database').openDatabase();
      found.push((await reopened.query(NAMES))[0].name);
      expect(phone.disk.databases.size).toBe(1);
    }
    expect([...new Set(found)]).toEqual(['old', 'kept']);
  });
});

describe('when the native side fails', () => {
  test('opening rejects, and can be tried again', async () => {
    const { sqlite } = startPhone('ios');
    const { openDatabase } = require('./database');
    sqlite.breakdown = 'disk I/O error';
    await expect(openDatabase()).rejects.toMatchObject({ code: 'cannotOpen' });

    sqlite.breakdown = null;
    await openDatabase();
    expect(sqlite.options.dblocation).toBe('nosync');
  });

  test('calls reject instead of waiting for ever', async () => {
    const { sqlite } = startPhone('android');
    const database = await require('./database').openDatabase();
    sqlite.breakdown = 'database not open';
    await expect(database.query('SELECT 1')).rejects.toThrow('not open');
    await expect(database.batch(SCHEMA)).rejects.toThrow('not open');

    sqlite.breakdown = null;
    await database.batch(SCHEMA);
  });
});

test('Android’s SQLite refuses syntax that is too new', async () => {
  const database = await openOn('android');

  await expect(database.query('SELECT (1, 2) < (1, 3)')).rejects.toThrow(
    /syntax/,
  );
});
