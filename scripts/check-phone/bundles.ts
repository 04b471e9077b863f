import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  reactNative,
  run,
  unless,
  type Platform,
  type Problems,
} from './tools';

const ADDRESSES = {
  SAYSLIP_API_URL: 'https://api.sayslip.example',
  SAYSLIP_TERMS_URL: 'https://sayslip.example/terms',
  SAYSLIP_PRIVACY_URL: 'https://sayslip.example/privacy',
};
const NEVER_SHIPS =
  /^(dev|test|bench|scripts|server|node_modules[\\/]react-native-web)[\\/]/;

const HERMESC_BUILDS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
export const hermesc = HERMESC_BUILDS[`${process.platform}-${process.arch}`];

const bundleIn = (out: string, platform: Platform) =>
  path.join(out, `${platform}.js`);

function bundle(
  root: string,
  platform: Platform,
  file: string,
  env: NodeJS.ProcessEnv,
) {
  const args = [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle leave minifying to Hermes too.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  ];
  return reactNative(root, args, env);
}

export async function checkBundle(
  root: string,
  out: string,
  platform: Platform,
): Promise<Problems> {
  const file = bundleIn(out, platform);
  await bundle(root, platform, file, ADDRESSES);
  const code = readFileSync(file, 'utf8');
  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${file}.map`, 'utf8'),
  );
  const shipped = map.sources.map(source =>
    path.relative(root, path.resolve(root, source)),
  );
  return [
    ...unless(shipped.includes('App.tsx'), 'The bundle lacks App.tsx.'),
    ...shipped
      .filter(source => NEVER_SHIPS.test(source))
      .map(source => `${source} is in the bundle.`),
    ...Object.entries(ADDRESSES).flatMap(([name, address]) =>
      unless(code.includes(address), `${name} did not reach the bundle.`),
    ),
    ...unless(
      !code.includes('localhost:3000'),
      "The dev server's address is in the bundle.",
    ),
  ];
}

export async function checkBytecode(
  root: string,
  out: string,
  platform: Platform,
): Promise<Problems> {
  const file = bundleIn(out, platform);
  const compiler = path.join(
    root,
    `node_modules/hermes-compiler/hermesc/${hermesc}`,
  );
  await run(root, [
    compiler,
    '-O',
    '-w',
    '-emit-binary',
    `-out=${file}.hbc`,
    file,
  ]);
  return [];
}

export function checkRefusal(
  root: string,
  out: string,
  apiUrl: string | undefined,
): Promise<Problems> {
  const env = { ...ADDRESSES, SAYSLIP_API_URL: apiUrl };
  return bundle(root, 'android', path.join(out, 'refused.js'), env).then(
    () => ['The bundle was built all the same.'],
    (error: Error) =>
      unless(
        error.message.includes('SAYSLIP_API_URL must be'),
        `It failed for another reason: ${error.message}`,
      ),
  );
}
