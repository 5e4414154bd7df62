import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const fromHere = (path) => fileURLToPath(new URL(path, import.meta.url));

const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** React Native code has JSX in `.js` files, where Vite doesn't expect it. */
function jsxInJs() {
  return {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.js$/,
          exclude: /node_modules\/(?!@?react-native(?!-web))/,
        },
      },
      handler: (code, id) =>
        transformWithOxc(code, id, {
          lang: 'jsx',
          jsx: { runtime: 'automatic' },
        }),
    },
  };
}

/** Tells reanimated what each animated style depends on, as Metro does. */
function worklets() {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.js$/, exclude: /node_modules/ },
        code: 'react-native-reanimated',
      },
      handler: (code, id) =>
        transformAsync(code, {
          filename: id,
          configFile: false,
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
          sourceMaps: true,
        }).then((result) => ({ code: result.code, map: result.map })),
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: fromHere('.'),
  // Relative addresses let the static build be served from any folder.
  base: './',
  cacheDir: fromHere('../node_modules/.vite'),
  plugins: [jsxInJs(), worklets(), react()],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // It finds its WebAssembly file beside its own module.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  worker: { format: 'es' },
  build: { outDir: fromHere('../dist'), emptyOutDir: true },
}));
