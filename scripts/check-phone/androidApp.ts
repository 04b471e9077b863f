import path from 'node:path';
import {
  ANDROID_APP,
  APP_ID,
  FONTS,
  listFiles,
  missingFrom,
  readText,
  readXml,
  unless,
  type Problems,
} from './tools';

const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];
// Names that start with abc_ are AppCompat's.
const REFERENCE = /^@\w+\/(?!abc_)[\w.]+$/;

/** The names that a file defines, such as "@color/page". */
function resourcesIn(root: string, file: string): string[] {
  const { dir, name } = path.parse(file);
  const [type, qualifier] = path.basename(dir).split('-');
  if (type !== 'values') return [`@${type}/${name}`];
  // A value that only a variant such as values-night defines is missing on other devices.
  if (qualifier) return [];
  return readXml(root, file)
    .filter(({ parentNode }) => parentNode?.nodeName === 'resources')
    .map(value => `@${value.tagName}/${value.getAttribute('name')}`);
}

function referencesIn(root: string, file: string): string[] {
  return readXml(root, file)
    .flatMap(element => [
      element.textContent ?? '',
      ...[...element.attributes].map(({ value }) => value),
    ])
    .filter(text => REFERENCE.test(text));
}

export function checkAndroidApp(root: string): Problems {
  const files = listFiles(root, ANDROID_APP);
  const defined = listFiles(root, `${ANDROID_APP}/res`).flatMap(file =>
    resourcesIn(root, file),
  );
  const icons = DENSITIES.flatMap(density =>
    ['ic_launcher', 'ic_launcher_foreground'].map(
      name => `${ANDROID_APP}/res/mipmap-${density}/${name}.png`,
    ),
  );
  const gradle = readText(root, 'android/app/build.gradle');
  const assets = /assets\.srcDir\("(.+)"\)/.exec(gradle)?.[1] ?? '';

  return [
    ...files
      .filter(file => file.endsWith('.xml'))
      .flatMap(file =>
        missingFrom(defined, referencesIn(root, file)).map(
          name => `${file} names ${name}, which doesn't exist.`,
        ),
      ),
    ...missingFrom(files, icons).map(file => `${file} doesn't exist.`),
    ...unless(
      path.posix.join('android/app', assets, 'fonts') === FONTS,
      `Gradle doesn't package ${FONTS}.`,
    ),
    ...unless(
      gradle.includes(`applicationId "${APP_ID}"`),
      `The application id is not ${APP_ID}.`,
    ),
    ...unless(
      !gradle.includes('signingConfigs.debug'),
      'Gradle signs with the debug key.',
    ),
  ];
}
