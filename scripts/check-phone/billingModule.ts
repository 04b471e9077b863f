import path from 'node:path';
import {
  ANDROID_APP,
  IOS_APP,
  listFiles,
  missingFrom,
  reactNative,
  readText,
  unless,
  type Platform,
  type Problems,
} from './tools';

const captures = (source: string, pattern: RegExp) =>
  [...source.matchAll(pattern)].map(match => match[1] ?? '');

/** Runs codegen, and gives a reader for the files that it wrote. */
async function generate(root: string, out: string, platform: Platform) {
  const folder = `codegen-${platform}`;
  await reactNative(root, [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(out, folder)}`,
  ]);
  const files = listFiles(out, folder);
  return (name: string) => {
    const file = files.find(candidate => candidate.endsWith(`/${name}`));
    if (!file) throw new Error(`Codegen wrote no ${name}.`);
    return readText(out, file);
  };
}

/** Objective-C's promise methods, with their types and without their spacing. */
const objcMethods = (source: string) =>
  captures(source, /^- \(void\)([^;{]+reject)\s*[;{]/gm).map(method =>
    method.replace(/\s/g, ''),
  );

export async function checkIosBilling(
  root: string,
  out: string,
): Promise<Problems> {
  const generated = await generate(root, out, 'ios');
  const shim = readText(root, `${IOS_APP}/Billing/BillingModule.mm`);
  const swift = readText(root, `${IOS_APP}/Billing/AppStoreBilling.swift`);

  const required = objcMethods(generated('SayslipSpecs.h'));
  const sent = captures(shim, /\[_store ([^\]{]+)/g).map(
    call => call.match(/\w+:/g)?.join('') ?? call,
  );
  const [shimClass] = captures(shim, /@implementation (\w+)/g);
  return [
    ...unless(required.length > 0, 'The generated protocol has no methods.'),
    ...missingFrom(objcMethods(shim), required).map(
      method => `BillingModule.mm lacks ${method}.`,
    ),
    ...missingFrom(captures(swift, /@objc\(([\w:]+)\)/g), sent).map(
      selector => `AppStoreBilling.swift lacks @objc(${selector}).`,
    ),
    ...unless(
      generated('RCTModuleProviders.mm').includes(
        `@"SayslipBilling": @"${shimClass}"`,
      ),
      `codegenConfig doesn't register ${shimClass}.`,
    ),
  ];
}

function signatures(
  source: string,
  method: RegExp,
  typeOf: (parameter: string) => string,
) {
  return [...source.matchAll(method)].map(([, name, parameters = '']) => {
    const types = parameters
      .split(',')
      .map(parameter => parameter.trim())
      .filter(Boolean)
      .map(typeOf);
    return `${name}(${types.join(', ')})`;
  });
}

function kotlinTypeOfJava(parameter: string) {
  const type = parameter.split(' ').at(-2) ?? '';
  return (
    type.charAt(0).toUpperCase() +
    type.slice(1) +
    (parameter.startsWith('@Nullable') ? '?' : '')
  );
}

export async function checkAndroidBilling(
  root: string,
  out: string,
): Promise<Problems> {
  const generated = await generate(root, out, 'android');
  const sources = `${ANDROID_APP}/java/com/sayslip`;
  const kotlin = readText(root, `${sources}/billing/BillingModule.kt`);
  // Gradle generates the spec into this package, though the codegen command ignores it.
  const { javaPackageName } = JSON.parse(readText(root, 'package.json'))
    .codegenConfig.android;

  const required = signatures(
    generated('NativeSayslipBillingSpec.java'),
    /abstract void (\w+)\(([^)]*)\)/g,
    kotlinTypeOfJava,
  );
  const written = signatures(
    kotlin,
    /override fun (\w+)\(([^)]*)\)/g,
    parameter => parameter.replace(/^\w+: /, ''),
  );
  return [
    ...unless(required.length > 0, 'The generated class has no methods.'),
    ...missingFrom(written, required).map(
      method => `BillingModule.kt lacks ${method}.`,
    ),
    ...unless(
      captures(kotlin, /^package (\S+)/g).includes(javaPackageName),
      `BillingModule.kt is not in ${javaPackageName}, where its spec is.`,
    ),
    ...unless(
      readText(root, `${sources}/MainApplication.kt`).includes(
        'add(BillingPackage())',
      ),
      "MainApplication.kt doesn't add BillingPackage.",
    ),
  ];
}
