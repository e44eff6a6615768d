import path from 'node:path';
import serveStatic from 'serve-static';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';

/** Serves `directory` at `urlPath` without transforming its files. */
export function createStaticDirectoryPlugin(urlPath: string, directory: string): Plugin {
  function addMiddleware(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use(urlPath, serveStatic(directory));
  }

  return {
    name: `teyura:static:${urlPath}`,
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}

/** Gives each port its own dependency cache, so that a test run cannot disturb `npm run dev`. */
export function createPortCachePlugin(parentDirectory: string): Plugin {
  return {
    name: 'teyura:port-cache',
    config: ({server}) => ({cacheDir: path.join(parentDirectory, `port-${server?.port}`)}),
  };
}
