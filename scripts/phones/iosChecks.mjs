import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import plist from 'plist';
import xcode from 'xcode';

import { linkedLibraries } from './libraryChecks.mjs';
import { inProject, readText } from './project.mjs';

const APP = 'ios/IntonationTrainer';
const PNG_COLOUR_TYPE_OFFSET = 25;
const PNG_WITHOUT_ALPHA = 2;

function readPlist(name) {
  return plist.parse(readText(APP, name));
}

function readObjects() {
  const project = xcode.project(inProject(`${APP}.xcodeproj/project.pbxproj`));
  const sections = Object.values(project.parseSync().hash.project.objects);
  return Object.assign({}, ...sections);
}

function ofKind(objects, isa) {
  return Object.values(objects).filter((object) => object.isa === isa);
}

/** The paths, from ios/, of the files that a build phase takes. */
function filesOf(objects, phase) {
  return ofKind(objects, phase)[0]
    .files.map(({ value }) => objects[objects[value].fileRef])
    .flatMap(
      (file) => file.children?.map(({ value }) => objects[value]) ?? file,
    )
    .map(({ path }) => path);
}

function appLanguages() {
  return readdirSync(inProject('src/Translations')).flatMap(
    (name) => name.match(/^[a-z]{2}(?=\.json$)/) ?? [],
  );
}

function checkTarget() {
  const objects = readObjects();
  const inApp = (names) =>
    names.map((name) => `IntonationTrainer/${name}`).sort();
  const sources = readdirSync(inProject(APP)).filter((name) =>
    /\.(swift|m)$/.test(name),
  );
  const resources = [
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
    ...appLanguages().map((language) => `${language}.lproj/InfoPlist.strings`),
  ];
  assert.deepEqual(
    filesOf(objects, 'PBXSourcesBuildPhase').sort(),
    inApp(sources),
  );
  assert.deepEqual(
    filesOf(objects, 'PBXResourcesBuildPhase').sort(),
    inApp(resources),
  );
  resources.forEach((path) =>
    assert.ok(existsSync(inProject(APP, path)), `${path} is missing`),
  );
}

function checkOldestIos() {
  const [, oldest] = /^oldest_ios = '(.+)'/m.exec(readText('ios/Podfile'));
  for (const { buildSettings } of ofKind(
    readObjects(),
    'XCBuildConfiguration',
  )) {
    assert.equal(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET), oldest);
  }
  for (const { name, platforms } of linkedLibraries()) {
    const podspec = readFileSync(platforms.ios.podspecPath, 'utf8');
    const [, needed = 0] =
      /\bios\b\W+(?:deployment_target\W+)?(\d+\.\d+)/.exec(podspec) ?? [];
    assert.ok(Number(needed) <= Number(oldest), `${name} needs iOS ${needed}`);
  }
  return oldest;
}

function checkPermissionTexts() {
  const info = readPlist('Info.plist');
  const usages = Object.keys(info).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  // The second is never shown. react-native-fs links Photos, so uploads need it.
  assert.deepEqual(usages, [
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.match(
    readText('ios/Podfile'),
    /^setup_permissions\(\['Microphone'\]\)$/m,
  );
  assert.deepEqual([...info.CFBundleLocalizations].sort(), appLanguages());
  for (const language of appLanguages()) {
    const lines = readText(APP, `${language}.lproj/InfoPlist.strings`)
      .trim()
      .split('\n');
    assert.deepEqual(
      lines.map((line) => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1]),
      usages,
    );
  }
}

function checkLaunch() {
  const info = readPlist('Info.plist');
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.split('.')[1];
  const { name } = JSON.parse(readText('app.json'));
  assert.ok(
    readText(APP, `${delegate}.swift`).includes(`withModuleName: "${name}"`),
    `${delegate} does not start ${name}`,
  );
  assert.deepEqual(
    info.UIAppFonts,
    readdirSync(
      inProject('node_modules/@react-native-vector-icons/ionicons/fonts'),
    ),
  );

  const icons = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const [{ filename }] = JSON.parse(readText(icons, 'Contents.json')).images;
  const png = readFileSync(inProject(icons, filename));
  assert.equal(
    png[PNG_COLOUR_TYPE_OFFSET],
    PNG_WITHOUT_ALPHA,
    'The icon has an alpha channel',
  );
}

function checkPrivacy() {
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
}

export const iosChecks = {
  'the Xcode target has every source and resource': checkTarget,
  'project, Podfile and pods agree on the oldest iOS': checkOldestIos,
  'iOS asks only for the microphone, in every language': checkPermissionTexts,
  'iOS has its scene, icon font and icon': checkLaunch,
  'the privacy manifest declares no collected data': checkPrivacy,
};
