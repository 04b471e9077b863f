import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

/** What is wrong, a sentence each. Empty when a check passes. */
export type Problems = string[];

export const APP_ID = 'com.sayslip';
export const FONTS = 'src/assets/fonts';
export const IOS_APP = 'ios/Sayslip';
export const ANDROID_APP = 'android/app/src/main';
export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export function unless(holds: unknown, problem: string): Problems {
  return holds ? [] : [problem];
}

export function missingFrom(have: string[], wanted: string[]): string[] {
  return wanted.filter(item => !have.includes(item));
}

export function readText(root: string, file: string): string {
  return readFileSync(path.join(root, file), 'utf8');
}

/** Every file under `folder`, as paths from `root`. */
export function listFiles(root: string, folder: string): string[] {
  return readdirSync(path.join(root, folder), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(name => path.posix.join(folder, ...name.split(path.sep)))
    .filter(
      file =>
        !file.endsWith('.DS_Store') && statSync(path.join(root, file)).isFile(),
    );
}

/** Every element of an XML file. */
export function readXml(root: string, file: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return [
      ...parser
        .parseFromString(readText(root, file), 'text/xml')
        .getElementsByTagName('*'),
    ];
  } catch (error) {
    throw new Error(`${file} can't be read as XML: ${error}`);
  }
}

/** Gives a program's output, or rejects with what it printed. */
export async function run(
  root: string,
  [program, ...args]: [string, ...string[]],
  env: NodeJS.ProcessEnv = {},
): Promise<string> {
  const options = {
    cwd: root,
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  };
  const { stdout } = await promisify(execFile)(program, args, options).catch(
    error => {
      throw new Error(`${error.message}\n${error.stdout}`);
    },
  );
  return stdout;
}

export function reactNative(
  root: string,
  args: string[],
  env?: NodeJS.ProcessEnv,
): Promise<string> {
  return run(
    root,
    [process.execPath, 'node_modules/react-native/cli.js', ...args],
    env,
  );
}
