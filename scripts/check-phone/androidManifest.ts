import type { Element } from '@xmldom/xmldom';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { nativeLibraries } from './linking';
import {
  ANDROID_APP,
  APP_ID,
  missingFrom,
  readXml,
  unless,
  type Problems,
} from './tools';

const USED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'com.android.vending.BILLING',
];

const valuesOf = (elements: Element[], tag: string, attribute = 'name') =>
  elements
    .filter(({ tagName }) => tagName === tag)
    .flatMap(element => element.getAttribute(`android:${attribute}`) ?? []);

/** What is left once the libraries' manifests are merged in. */
function mergedPermissions(root: string, manifest: Element[]): string[] {
  const libraries = nativeLibraries(root)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(path.join(root, file)))
    .flatMap(file => readXml(root, file));
  const removals = manifest.filter(
    element => element.getAttribute('tools:node') === 'remove',
  );
  return missingFrom(
    valuesOf(removals, 'uses-permission'),
    valuesOf([...manifest, ...libraries], 'uses-permission'),
  );
}

export function checkAndroidManifest(root: string): Problems {
  const manifest = readXml(root, `${ANDROID_APP}/AndroidManifest.xml`);
  const permissions = mergedPermissions(root, manifest);
  const queried = manifest.filter(
    element => element.parentNode?.parentNode?.nodeName === 'queries',
  );
  const classes = [
    ...valuesOf(manifest, 'application'),
    ...valuesOf(manifest, 'activity'),
  ];
  const sourceOf = (name: string) =>
    path.join(
      root,
      ANDROID_APP,
      'java',
      `${(APP_ID + name).replaceAll('.', '/')}.kt`,
    );
  const mustBe = (tag: string, attribute: string, value: string) =>
    unless(
      valuesOf(manifest, tag, attribute).includes(value),
      `${attribute} must be ${value}.`,
    );

  return [
    ...missingFrom(permissions, USED_PERMISSIONS).map(
      name => `The app doesn't ask for ${name}.`,
    ),
    ...missingFrom(USED_PERMISSIONS, permissions).map(
      name => `The app has no use for ${name}.`,
    ),
    ...missingFrom(valuesOf(queried, 'data', 'scheme'), ['sms', 'smsto']).map(
      scheme => `<queries> lacks ${scheme}.`,
    ),
    ...classes.flatMap(name =>
      unless(existsSync(sourceOf(name)), `The class ${name} doesn't exist.`),
    ),
    ...mustBe('application', 'allowBackup', 'false'),
    ...mustBe('application', 'usesCleartextTraffic', '${usesCleartextTraffic}'),
    ...mustBe('activity', 'launchMode', 'singleTask'),
  ];
}
