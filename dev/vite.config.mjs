import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// The `.web.*` extensions select the libraries' own browser files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = {'.js': 'jsx'};

/** Applies the worklets Babel plugin, as Metro does. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isSource = /\.[jt]sx?$/.test(id) && !id.includes('/.vite/');
    if (!isSource || !/react-native-reanimated|['"]worklet['"]/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx', 'typescript']},
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return {code: result.code, map: result.map};
  },
};

const serverOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
      rewrite: path => path.slice('/api'.length),
      ws: true,
    },
  },
};

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../out/.vite'),
  clearScreen: false,
  plugins: [workletsPlugin],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  oxc: {jsx: {runtime: 'automatic'}},
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  server: serverOptions,
  preview: serverOptions,
  build: {
    outDir: resolvePath('../out/preview'),
    emptyOutDir: true,
    // Readable stack traces matter more than size on loopback.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
}));
