import assert from 'node:assert/strict';

import { readText } from './project.mjs';

const IOS = 'ios/IntonationTrainer';
const ANDROID = 'android/app/src/main/java/app/intonationtrainer';

function captured(text, pattern) {
  return [...text.matchAll(pattern)].map(([, found]) => found).sort();
}

// An old-style module has no spec, so a misspelt name shows only at run time.
function checkNames() {
  const script = readText('src/Device/InAppBilling/createNativeBilling.js');
  const swift = readText(IOS, 'StoreBilling.swift');
  const kotlin = readText(ANDROID, 'StoreBillingModule.kt');

  const exported = captured(
    readText(IOS, 'StoreBillingExports.m'),
    /RCT_EXTERN_METHOD\(([^]+?reject\))\n/g,
  );
  const selectors = exported.map((method) => method.match(/\w+:/g).join(''));
  assert.deepEqual(captured(swift, /@objc\((\w+:.*)\)/g), selectors);

  const called = captured(script, /StoreBilling\.(\w+)\(/g);
  assert.deepEqual(
    selectors.map((selector) => selector.split(':')[0]),
    called,
  );
  assert.deepEqual(
    captured(kotlin, /@ReactMethod\s+fun (\w+)/g),
    [...called, 'addListener', 'removeListeners'].sort(),
  );

  const [event] = captured(script, /addListener\('(\w+)'/g);
  assert.ok(
    [swift, kotlin].every((source) => source.includes(`"${event}"`)),
    `A module never sends ${event}`,
  );
  assert.match(
    readText(ANDROID, 'MainApplication.kt'),
    /add\(StoreBillingPackage\(\)\)/,
  );
}

function checkPaymentSheet() {
  assert.doesNotMatch(
    readText(ANDROID, 'StoreBillingModule.kt'),
    /\.enableAutoServiceReconnection\(/,
    'With it, isReady is always true and startConnection is never called',
  );
  assert.match(
    readText('android/app/src/main/AndroidManifest.xml'),
    /launchMode="singleTop"/,
    'Otherwise the launcher closes the payment sheet',
  );
}

export const billingChecks = {
  'Play is connected one way, and its payment sheet stays up':
    checkPaymentSheet,
  'both billing modules export what JavaScript calls': checkNames,
};
