// Runs a release bundle in Node until it has drawn its first screen. Native
// modules do nothing, apart from SQLite, and views are only collected.
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import { openDatabase } from '../../src/Device/database.node.js';
import { firstSettings } from '../../src/Model/Settings/settings.js';
import { openRepository } from '../../src/Storage/openRepository.js';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PATIENCE_MS = 60000;

/** An object that has these members, and does nothing for any other. */
function withBlanks(members = {}, blank = () => () => undefined) {
  return new Proxy(members, {
    get: (known, name) => (name in known ? known[name] : blank(name)),
  });
}

function constants(values) {
  return { ...values, getConstants: () => values };
}

async function sqliteOfPlayer() {
  const database = await openDatabase();
  const repository = await openRepository(database);
  await repository.saveSettings({ ...firstSettings('en'), onboarded: true });
  return {
    open: (options, succeed) => setImmediate(succeed),
    async backgroundExecuteSqlBatch({ executes }, succeed) {
      const results = [];
      for (const { qid, sql, params } of executes) {
        const rows = await database.query(sql, params);
        results.push({ qid, type: 'success', result: { rows } });
      }
      succeed(results);
    },
  };
}

async function nativeModules(onError) {
  const known = {
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    ExceptionsManager: { reportException: onError },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { insets: INSETS, frame: SCREEN },
    }),
    ReactNativeFs: constants({ DocumentDirectoryPath: '/app/files' }),
    ReanimatedModule: { installTurboModule: () => true },
    RNLocalize: { getLocales: () => [], getCountry: () => 'GB' },
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    SQLite: await sqliteOfPlayer(),
    StoreBilling: { getPurchases: async () => [] },
  };
  return (name) => withBlanks({ ...constants({}), ...known[name] });
}

function viewManager(onText) {
  let onEvent;
  return withBlanks({
    registerEventHandler: (handler) => (onEvent = handler),
    createNode(tag, name, root, props, instance) {
      if (name === 'RCTRawText') {
        onText(props.text);
      }
      // Nothing is drawn until the safe area is known.
      if (name === 'RNCSafeAreaProvider') {
        const event = { insets: INSETS, frame: SCREEN };
        setImmediate(onEvent, instance, 'topInsetsChange', event);
      }
      return {};
    },
  });
}

/**
 * @param {string} text What the first screen shows once it is complete.
 * @returns {Promise<{atStart: number, inAll: number}>} How many modules run
 *   before anything is rendered, and until that text is.
 */
export async function launchBundle(file, text) {
  let modulesRun = 0;
  let atStart;
  let finish, fail;
  const drawn = new Promise((resolve, reject) => {
    [finish, fail] = [resolve, reject];
  });
  const moduleNamed = await nativeModules(({ message }) =>
    fail(new Error(message)),
  );
  const later = (callback, ms, ...rest) =>
    Number(setTimeout(callback, ms, ...rest).unref());
  const phone = createContext({
    RN$Bridgeless: true,
    __workletsModuleProxy: withBlanks({}, () => () => ({})),
    __reanimatedModuleProxy: withBlanks(),
    RN$handleException(error) {
      fail(error);
      return true;
    },
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: withBlanks({}, moduleNamed),
    nativeFabricUIManager: viewManager(
      (shown) => shown === text && finish({ atStart, inAll: modulesRun }),
    ),
    setTimeout: later,
    clearTimeout,
    setInterval: () => 0,
    clearInterval() {},
    requestAnimationFrame: (callback) => later(callback, 16),
    cancelAnimationFrame: clearTimeout,
    onModuleRun: () => (modulesRun += 1),
  });
  const source = readFileSync(file, 'utf8').replace(
    'function loadModuleImplementation(moduleId, module) {',
    '$& onModuleRun();',
  );
  const timer = setTimeout(fail, PATIENCE_MS, new Error(`No "${text}" shows`));
  try {
    runInContext(source, phone, { filename: file });
    atStart = modulesRun;
    phone.RN$AppRegistry.runApplication('IntonationTrainer', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
    return await drawn;
  } finally {
    clearTimeout(timer);
  }
}
