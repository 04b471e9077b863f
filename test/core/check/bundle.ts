import { buildSync } from 'esbuild';

export const SIZE_LIMIT_KB = 60;

/** These exports alone, bundled and minified as in a release. */
export function bundle(names) {
  return buildSync({
    stdin: {
      contents: `export { ${names} } from '@sayslip/core';`,
      resolveDir: __dirname,
    },
    bundle: true,
    minify: true,
    format: 'esm',
    write: false,
  }).outputFiles[0];
}
