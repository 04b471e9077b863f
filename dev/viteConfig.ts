import { join } from 'node:path';
import type { InlineConfig } from 'vite';

const inProject = (path: string): string => join(__dirname, '..', path);

// Libraries keep their browser builds in `.web` files.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const resolveOrder = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
  '.json',
];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** With `outDir`, for a production build in that folder. */
export async function viteConfig(outDir?: string): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  return {
    configFile: false,
    root: inProject('dev/web'),
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react()],
    define: { __DEV__: String(!outDir), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: resolveOrder,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: resolveOrder }, moduleTypes },
    },
    server: {
      fs: {
        // Not the whole project, which holds local settings and dev data.
        allow: [
          'App.tsx',
          'core',
          'dev/web',
          'native',
          'node_modules',
          'src',
        ].map(inProject),
      },
    },
    build: {
      outDir,
      emptyOutDir: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['dev/web/index.html', 'dev/web/app.html'].map(inProject),
        moduleTypes,
      },
    },
  };
}
