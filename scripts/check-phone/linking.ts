import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  PLATFORMS,
  reactNative,
  readText,
  type Platform,
  type Problems,
} from './tools';

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** The app's dependencies that carry native code. */
export function nativeLibraries(root: string): string[] {
  const { dependencies } = JSON.parse(readText(root, 'package.json'));
  return Object.keys(dependencies).filter(name => {
    const folder = path.join(root, 'node_modules', name);
    return (
      name !== 'react-native' &&
      (existsSync(path.join(folder, 'android')) ||
        readdirSync(folder).some(file => file.endsWith('.podspec')))
    );
  });
}

export async function checkLinking(root: string): Promise<Problems> {
  const { dependencies }: Autolinking = JSON.parse(
    await reactNative(root, ['config']),
  );
  return nativeLibraries(root).flatMap(name =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
      platform => `${name} doesn't link on ${platform}.`,
    ),
  );
}
