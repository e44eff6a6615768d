import path from 'node:path';
import {defineConfig, normalizePath} from 'vite';
import {GUIDE_URL_PATH, MEDIAPIPE_URL_PATH} from './staticPaths.mts';
import {createPortCachePlugin, createStaticDirectoryPlugin} from './vite/serverPlugins.mts';
import {createWorkletsPlugin} from './vite/workletsPlugin.mts';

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
    port: 5173,
    // Saving a file must not reload a page that a test is driving.
    watch: mode === 'test' ? null : {},
  },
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
    minify: false,
    emptyOutDir: true,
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
