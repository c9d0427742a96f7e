import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// The `.web` extensions select the libraries' own browser code. The app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const WORKLET_CODE = /react-native-(reanimated|worklets|gesture-handler)|['"]worklet['"]/;
const APP_FILES = /^(?!.*node_modules).*\.tsx?$/;
const LIBRARY_FILES = /node_modules\/(@gorhom|react-native-(?!web\/)).*\.js$/;

/** Reanimated needs its Babel plugin in the browser too. */
function createWorkletsPlugin(files: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: files, code: WORKLET_CODE },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ command }) => ({
  root: 'dev/browser',
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  define: { __DEV__: JSON.stringify(command === 'serve'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  plugins: [
    createWorkletsPlugin(APP_FILES),
    { ...createWorkletsPlugin(LIBRARY_FILES), apply: 'build' },
  ],
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin(LIBRARY_FILES)] },
  },
  server: { port: 5173, strictPort: true },
  build: { outDir: '../../build/preview', emptyOutDir: true, chunkSizeWarningLimit: Infinity },
}));
