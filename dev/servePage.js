import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createServer, preview } from 'vite';

const repository = path.join(import.meta.dirname, '..');

async function serveBuilt(config) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'lanterne-'));
  const built = { ...config, build: { outDir, emptyOutDir: true } };
  await build(built);
  const page = await preview(built);
  page.httpServer.on('close', () => rm(outDir, { recursive: true }));
  return page;
}

/**
 * Serves the page in `folder` at /name/ with HQ's Vite settings, and passes every other address on
 * to the API. It follows edits, unless `isBuilt`.
 */
export async function servePage({
  name,
  folder,
  port,
  apiUrl,
  isBuilt,
  middleware = (_req, _res, next) => next(),
}) {
  const addMiddleware = ({ middlewares }) => void middlewares.use(middleware);
  const serving = { port, proxy: { [`^/(?!${name}([/?]|$))`]: { target: apiUrl, ws: true } } };
  const config = {
    configFile: path.join(repository, 'app/web/vite.config.mjs'),
    root: path.join(repository, folder),
    cacheDir: path.join(repository, 'node_modules/.vite', name),
    base: `/${name}`,
    logLevel: 'warn',
    server: serving,
    preview: serving,
    plugins: [
      { name: 'demo', configureServer: addMiddleware, configurePreviewServer: addMiddleware },
    ],
  };
  const page = isBuilt ? await serveBuilt(config) : await (await createServer(config)).listen();
  return { url: page.resolvedUrls.local[0], close: () => page.close() };
}
