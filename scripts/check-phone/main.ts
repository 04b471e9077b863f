// All that can be checked of the phone app without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidApp } from './androidApp';
import { checkAndroidManifest } from './androidManifest';
import { checkAndroidBilling, checkIosBilling } from './billingModule';
import { checkBundle, checkBytecode, checkRefusal, hermesc } from './bundles';
import { checkIosApp } from './iosApp';
import { checkLinking } from './linking';
import { checkSyntax } from './syntax';
import { PLATFORMS, type Problems } from './tools';
import { checkXcodeProject } from './xcodeProject';

const root = path.resolve(__dirname, '../..');

async function report(name: string, check: () => Problems | Promise<Problems>) {
  const problems = await Promise.resolve()
    .then(check)
    .catch((error: Error) => [error.message]);
  const passed = problems.length === 0;
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems)
    console.log(problem.replace(/^/gm, '       '));
  if (!passed) process.exitCode = 1;
  return passed;
}

async function checkAll(out: string) {
  await report('Xcode project', () => checkXcodeProject(root));
  await report('iOS property lists and assets', () => checkIosApp(root));
  await report('Android manifest', () => checkAndroidManifest(root));
  await report('Android resources and signing', () => checkAndroidApp(root));
  await report('Swift and Kotlin syntax', () => checkSyntax(root));
  await report('Native libraries link', () => checkLinking(root));
  await report('iOS billing matches its spec', () =>
    checkIosBilling(root, out),
  );
  await report('Android billing matches its spec', () =>
    checkAndroidBilling(root, out),
  );
  await report('A release refuses an unset API address', () =>
    checkRefusal(root, out, undefined),
  );
  await report('A release refuses plain HTTP', () =>
    checkRefusal(root, out, 'http://api.sayslip.example'),
  );

  for (const platform of PLATFORMS) {
    if (
      !(await report(`Release bundle for ${platform}`, () =>
        checkBundle(root, out, platform),
      ))
    )
      continue;
    const name = `Hermes bytecode for ${platform}`;
    if (hermesc) await report(name, () => checkBytecode(root, out, platform));
    else
      console.log(
        `skip ${name}: hermes-compiler has no build for this machine`,
      );
  }
}

const scratch = mkdtempSync(path.join(tmpdir(), 'sayslip-phone-'));
void checkAll(scratch).finally(() => rmSync(scratch, { recursive: true }));
