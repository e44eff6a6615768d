import path from 'node:path';
import {defineConfig, normalizePath} from 'vite';
import {GUIDE_URL_PATH, MEDIAPIPE_URL_PATH} from './staticPaths.mts';
import {createPortCachePlugin, createStaticDirectoryPlugin} from './vite/serverPlugins.mts';
import {createWorkletsPlugin} from './vite/workletsPlugin.mts';

// The port also names the cache and bundle directories, so concurrent servers share neither.
const port = Number(process.env.TEYURA_RIG_PORT ?? 5173);

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries ship their browser support as `.web.*` files.
const extensions = [...SOURCE_EXTENSIONS.map(suffix => `.web${suffix}`), ...SOURCE_EXTENSIONS];

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/(@gorhom|react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/;

function resolveProjectPath(relativePath: string): string {
  return normalizePath(path.resolve(import.meta.dirname, '..', relativePath));
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  appType: 'mpa',
  server: {
    host: 'localhost',
    port,
    // Saving a file must not reload a page that a test is driving.
    watch: mode === 'test' ? null : {},
  },
  preview: {port, strictPort: true},
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions, tsconfigPaths: true},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      plugins: [createWorkletsPlugin([LIBRARIES_WITH_WORKLETS])],
    },
  },
  // Only the browser tests use this bundle. Their many page loads are slow on unbundled modules.
  build: {
    outDir: resolveProjectPath(`build/rig-${port}`),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {input: ['dev/index.html', 'dev/host/index.html'].map(resolveProjectPath)},
  },
  plugins: [
    createWorkletsPlugin([
      LIBRARIES_WITH_WORKLETS,
      ...['App.tsx', 'src/**/*.{ts,tsx}'].map(resolveProjectPath),
    ]),
    createPortCachePlugin(resolveProjectPath('node_modules/.vite')),
    createStaticDirectoryPlugin(GUIDE_URL_PATH, resolveProjectPath('guide')),
    createStaticDirectoryPlugin(
      MEDIAPIPE_URL_PATH,
      resolveProjectPath('node_modules/@mediapipe/hands'),
    ),
  ],
}));
