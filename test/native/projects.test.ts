import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidApp } from '../../scripts/check-phone/androidApp';
import { checkAndroidManifest } from '../../scripts/check-phone/androidManifest';
import { checkIosApp } from '../../scripts/check-phone/iosApp';
import { checkSyntax } from '../../scripts/check-phone/syntax';
import { checkXcodeProject } from '../../scripts/check-phone/xcodeProject';

const REPOSITORY = path.resolve(__dirname, '../..');
const PROJECT = 'ios/Sayslip.xcodeproj/project.pbxproj';
const INFO = 'ios/Sayslip/Info.plist';
const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const GRADLE = 'android/app/build.gradle';

let root;
beforeEach(() => {
  root = mkdtempSync(`${tmpdir()}/sayslip-projects-`);
  for (const part of [
    'ios/Sayslip',
    PROJECT,
    MAIN,
    GRADLE,
    'src/assets/fonts',
    'package.json',
  ]) {
    cpSync(`${REPOSITORY}/${part}`, `${root}/${part}`, { recursive: true });
  }
  symlinkSync(`${REPOSITORY}/node_modules`, `${root}/node_modules`);
});
afterEach(() => rmSync(root, { recursive: true }));

function problems() {
  return [
    checkXcodeProject,
    checkIosApp,
    checkAndroidManifest,
    checkAndroidApp,
    checkSyntax,
  ].flatMap(check => {
    try {
      return check(root);
    } catch (error) {
      return [error.message];
    }
  });
}

const add = file => () => writeFileSync(`${root}/${file}`, '// new\n');
const remove = file => () => rmSync(`${root}/${file}`);
const edit =
  (file, from, to = '') =>
  () =>
    writeFileSync(
      `${root}/${file}`,
      readFileSync(`${root}/${file}`, 'utf8').replace(from, to),
    );

test('both projects pass as they are', () => {
  expect(problems()).toEqual([]);
});

test.each([
  ['Extra.swift is not compiled', add('ios/Sayslip/Extra.swift')],
  [
    'BillingModule.mm is not compiled',
    edit(PROJECT, /.*BillingModule.mm in Sources \*\/,/),
  ],
  ["which it doesn't define", edit(PROJECT, /.*SceneDelegate.swift \*\/ = .*/)],
  [
    'Inter-Bold.ttf is in the project, but not on disk',
    remove('src/assets/fonts/Inter-Bold.ttf'),
  ],
  ['Extra.ttf is not copied', add('src/assets/fonts/Extra.ttf')],
  ['The bundle id is not', edit(PROJECT, 'com.sayslip', 'org.example')],
  ['UIAppFonts lacks Feather.ttf', edit(INFO, '<string>Feather.ttf</string>')],
  ['NSCameraUsageDescription', edit(INFO, /Sayslip uses the camera[^<]*/)],
  [
    'no use for NSContactsUsageDescription',
    edit(
      INFO,
      '<dict>',
      '<dict><key>NSContactsUsageDescription</key><string>x</string>',
    ),
  ],
  ["delegate, Other, doesn't exist", edit(INFO, '.SceneDelegate', '.Other')],
  [
    'must list DiskSpace',
    edit('ios/Sayslip/PrivacyInfo.xcprivacy', 'DiskSpace'),
  ],
  [
    "180.png doesn't exist",
    remove('ios/Sayslip/Images.xcassets/AppIcon.appiconset/180.png'),
  ],
  ["AndroidManifest.xml can't be read", edit(MANIFEST, '</queries>')],
  [
    "doesn't ask for android.permission.CAMERA",
    edit(MANIFEST, /.*permission.CAMERA.*/),
  ],
  [
    'no use for android.permission.WRITE_EXTERNAL_STORAGE',
    edit(MANIFEST, /.*WRITE_EXTERNAL.*/),
  ],
  ['<queries> lacks smsto', edit(MANIFEST, 'smsto', 'tel')],
  [
    ".MainActivity doesn't exist",
    remove(`${MAIN}/java/com/sayslip/MainActivity.kt`),
  ],
  ['names @color/page', edit(`${MAIN}/res/values/colors.xml`, /.*"page".*/)],
  [
    "xhdpi/ic_launcher_foreground.png doesn't exist",
    remove(`${MAIN}/res/mipmap-xhdpi/ic_launcher_foreground.png`),
  ],
  ["doesn't package src/assets/fonts", edit(GRADLE, /.*assets.srcDir.*/)],
  [
    'signs with the debug key',
    edit(GRADLE, 'signingConfigs.release', 'signingConfigs.debug'),
  ],
  [
    'SceneDelegate.swift:',
    edit(
      'ios/Sayslip/SceneDelegate.swift',
      'launchOptions: nil)',
      'launchOptions: nil',
    ),
  ],
  [
    'BillingModule.kt:',
    edit(
      `${MAIN}/java/com/sayslip/billing/BillingModule.kt`,
      'invalidate() {',
      'invalidate( {',
    ),
  ],
])('a broken copy is reported: %s', (problem, breakIt) => {
  breakIt();
  expect(problems().join('\n')).toContain(problem);
});
