import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { inProject, inScratch, reactNative, readText } from './project.mjs';

let linked = null;

/** What autolinking finds: `{name, root, platforms: {ios, android}}` each. */
export function linkedLibraries() {
  linked ??= Object.values(JSON.parse(reactNative('config')).dependencies);
  return linked;
}

function hasNativeCode(name) {
  return readdirSync(inProject('node_modules', name)).some((file) =>
    file.endsWith('.podspec'),
  );
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(readText('package.json'));
  const native = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name),
  );
  const onBoth = linkedLibraries()
    .filter(({ platforms }) => platforms.ios && platforms.android)
    .map(({ name }) => name);
  assert.deepEqual(onBoth.sort(), native.sort());
  return `${native.length} libraries`;
}

function checkBuildFiles() {
  for (const { name, root, platforms } of linkedLibraries()) {
    const { sourceDir } = platforms.android;
    const [gradle] = readdirSync(sourceDir).filter((file) =>
      /^build\.gradle(\.kts)?$/.test(file),
    );
    assert.ok(
      !/^\s*jcenter\(\)/m.test(readFileSync(join(sourceDir, gradle), 'utf8')),
      `${name} calls jcenter(), which Gradle 9 lacks`,
    );
    const podspec = readFileSync(platforms.ios.podspecPath, 'utf8');
    const [, folder] = /source_files\s*=\s*["'](\w+)\//.exec(podspec) ?? [];
    assert.ok(
      !folder || readdirSync(root).includes(folder),
      `${name}'s podspec names a missing folder, ${folder}`,
    );
  }
}

function checkCodegen() {
  const output = inScratch('codegen');
  reactNative(
    'codegen',
    '--path=.',
    '--platform=all',
    `--outputPath=${output}`,
  );
  const specs = linkedLibraries()
    .map(({ name }) =>
      JSON.parse(readText('node_modules', name, 'package.json')),
    )
    .map(({ codegenConfig }) => codegenConfig?.name)
    .filter(Boolean);
  const folders = [
    'build/generated/ios/ReactCodegen',
    'android/app/build/generated/source/codegen/jni',
  ];
  for (const folder of folders) {
    const missing = specs.filter((spec) =>
      [spec, `${spec}.h`, `react/renderer/components/${spec}`].every(
        (path) => !existsSync(join(output, folder, path)),
      ),
    );
    assert.deepEqual(missing, [], `${folder} lacks ${missing}`);
  }
  return `${specs.length} specs`;
}

function checkRecorderKeepsNothing() {
  const sources = [
    'ios/RNAudioRecord.m',
    'android/src/main/java/com/goodatlas/audiorecord/RNAudioRecordModule.java',
  ];
  for (const source of sources) {
    assert.ok(
      !/AudioFile|FileOutputStream/.test(
        readText('node_modules/react-native-audio-record', source),
      ),
      `${source} writes to a file: its patch is not applied`,
    );
  }
}

export const libraryChecks = {
  'every native library autolinks on both platforms': checkAutolinking,
  'their build files name nothing that is missing': checkBuildFiles,
  'codegen accepts their specs': checkCodegen,
  'the recorder writes no audio to disk': checkRecorderKeepsNothing,
};
