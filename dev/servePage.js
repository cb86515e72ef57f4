import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createLogger, createServer, preview } from 'vite';

const repository = path.join(import.meta.dirname, '..');

/** Closing a tab resets its socket, which Vite's proxy would print as an error. */
function createQuietLogger() {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!['ECONNRESET', 'EPIPE'].includes(options?.error?.code)) logger.error(message, options);
    },
  };
}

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
  // Vite keeps / too, which it redirects to the page.
  const apiPaths = `^/(?!(${name})?([/?]|$))`;
  const serving = { port, proxy: { [apiPaths]: { target: apiUrl, ws: true } } };
  const config = {
    configFile: path.join(repository, 'app/web/vite.config.mjs'),
    root: path.join(repository, folder),
    cacheDir: path.join(repository, 'node_modules/.vite', name),
    base: `/${name}`,
    logLevel: 'warn',
    customLogger: createQuietLogger(),
    server: serving,
    preview: serving,
    plugins: [
      { name: 'demo', configureServer: addMiddleware, configurePreviewServer: addMiddleware },
    ],
  };
  const page = isBuilt ? await serveBuilt(config) : await (await createServer(config)).listen();
  return { url: page.resolvedUrls.local[0], close: () => page.close() };
}
