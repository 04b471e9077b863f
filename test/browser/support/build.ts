import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../../dev/preview';

export default async function buildOnceForAllWorkers() {
  const folder = await mkdtemp(join(tmpdir(), 'sayslip-build-'));
  process.env.SAYSLIP_TEST_BUILD = folder;
  await buildPreview(folder);
  return () => rm(folder, { recursive: true });
}
