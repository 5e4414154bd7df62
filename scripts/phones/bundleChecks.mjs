import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { launchBundle } from './launchBundle.mjs';
import { inProject, readText, releaseBundle } from './project.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const STAND_IN = 'src/Device/InAppBilling/createStandIn.js';
const NATIVE_BILLING = 'src/Device/InAppBilling/createNativeBilling.js';
const PACKAGE_OF_PATH = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const NOT_FOR_PHONES =
  /\/src\/.*(\/testing\/|__mocks__|\.(web|node|test)\.js$)/;

// Modules that may run before anything is rendered, and until Practice is.
// About 240 of the latter are React Native's own.
const MOST_MODULES = { atStart: 150, inAll: 710 };

const bundles = {};

function bundleFor(platform) {
  return (bundles[platform] ??= releaseBundle('index.js', platform));
}

function checkBundle(platform) {
  const bundle = bundleFor(platform);
  const sources = bundle.sources.map((path) => path.replaceAll('\\', '/'));
  const has = (path) => sources.some((source) => source.endsWith(path));

  // Were the stand-in renamed, its absence would prove nothing.
  statSync(inProject(STAND_IN));
  assert.ok(!has(STAND_IN), 'The billing stand-in is in the bundle');
  assert.ok(has(NATIVE_BILLING), 'The native store is not in the bundle');
  assert.deepEqual(
    sources.filter((path) =>
      NOT_FOR_PHONES.test(path.split('node_modules')[0]),
    ),
    [],
  );

  const bytecode = `${bundle.file}.hbc`;
  execFileSync(
    inProject('node_modules/hermes-compiler/hermesc', HERMESC),
    ['-O', '-w', '-emit-binary', '-out', bytecode, bundle.file],
    { stdio: 'pipe' },
  );
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`;
}

function checkLicences() {
  const { libraries } = JSON.parse(
    readText('src/Screens/Licences/licences.generated.json'),
  );
  const shipped = new Set(
    ['ios', 'android']
      .flatMap((platform) => bundleFor(platform).sources)
      .map((path) => PACKAGE_OF_PATH.exec(path.replaceAll('\\', '/'))?.[1])
      .filter(Boolean),
  );
  const isListed = (name) => libraries.some((each) => each.name === name);
  assert.deepEqual(
    [...shipped].filter((name) => !isListed(name)),
    [],
  );
  return `${shipped.size} packages`;
}

async function checkLaunch() {
  const { atStart, inAll } = await launchBundle(
    bundleFor('android').file,
    'Scales',
  );
  const counted = `${atStart} modules at the start, ${inAll} until Practice`;
  assert.ok(atStart > 0, 'No module was counted');
  assert.ok(
    atStart <= MOST_MODULES.atStart && inAll <= MOST_MODULES.inAll,
    counted,
  );
  return counted;
}

export const bundleChecks = {
  'the iOS release bundle compiles, with no stand-in': () => checkBundle('ios'),
  'the Android release bundle compiles, with no stand-in': () =>
    checkBundle('android'),
  'the release bundle launches, and leaves other screens unloaded': checkLaunch,
  'Licences lists every package in the release bundles': checkLicences,
};
