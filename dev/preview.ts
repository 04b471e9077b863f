import type { CommonServerOptions, ResolvedServerUrls } from 'vite';
import { viteConfig } from './viteConfig';

export interface PreviewOptions {
  host: string;
  /** 0 takes a free one. */
  port: number;
  apiUrl: string;
}

export interface Preview {
  /** The dev panel. The app alone is at `/app.html`. */
  url: string;
  close(): Promise<void>;
}

function serving({ host, port, apiUrl }: PreviewOptions): CommonServerOptions {
  const rewrite = (path: string): string => path.slice('/api'.length);
  return {
    host,
    port,
    strictPort: true,
    proxy: { '/api/': { target: apiUrl, rewrite } },
  };
}

function asPreview(server: {
  resolvedUrls: ResolvedServerUrls | null;
  close(): Promise<void>;
}): Preview {
  const { local = [], network = [] } = server.resolvedUrls ?? {};
  const [address = ''] = [...local, ...network];
  return { url: new URL(address).origin, close: () => server.close() };
}

/** Serves the source, and reloads as it changes. */
export async function startPreview(options: PreviewOptions): Promise<Preview> {
  const { createServer, mergeConfig } = await import('vite');
  const server = await createServer(
    mergeConfig(await viteConfig(), { server: serving(options) }),
  );
  try {
    return asPreview(await server.listen());
  } catch (error) {
    await server.close();
    throw error;
  }
}

/** Writes a production build, for tests and benchmarks. */
export async function buildPreview(outDir: string): Promise<void> {
  const { build } = await import('vite');
  await build(await viteConfig(outDir));
}

export async function serveBuiltPreview(
  outDir: string,
  options: PreviewOptions,
): Promise<Preview> {
  const { preview } = await import('vite');
  return asPreview(
    await preview({ ...(await viteConfig(outDir)), preview: serving(options) }),
  );
}
