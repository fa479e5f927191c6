import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {InlineConfig, PreviewServer, ViteDevServer} from 'vite';

// The imports of Vite are dynamic, because it is an ES module and this file runs as CommonJS.

/** Serves each source file on request, and reloads the page when one changes. */
export async function serveSources(
  config: InlineConfig,
): Promise<ViteDevServer> {
  const {createServer} = await import('vite');
  const server = await createServer(config);

  return server.listen();
}

/**
 * Builds every page once and serves the result, which loads in a few requests instead of hundreds.
 * @param reactBuild Only the development build reports mistakes on the console.
 */
export async function serveBundle(
  config: InlineConfig,
  reactBuild: 'development' | 'production' = 'development',
): Promise<PreviewServer> {
  const outDir = mkdtempSync(path.join(tmpdir(), 'pulsehaus-preview-'));
  process.on('exit', () => rmSync(outDir, {recursive: true}));

  process.env.NODE_ENV = reactBuild;

  const {build, preview} = await import('vite');
  const bundleConfig = {...config, build: {outDir, emptyOutDir: false}};
  await build({...bundleConfig, logLevel: 'error'});

  return preview(bundleConfig);
}
