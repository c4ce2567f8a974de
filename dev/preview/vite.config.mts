import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { createEmployerSiteProxy } from './webView/employerSiteProxy.mts';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.API_URL ?? `http://${host}:8000`;
const employerSiteUrl = process.env.EMPLOYER_SITE_URL ?? `http://${host}:8100`;

const projectRoot = path.resolve(import.meta.dirname, '../..');
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const SCRIPT_FILE = /\.(js|tsx?)$/;
const WORKLET_MARKER = /['"](worklet|react-native-reanimated)['"]/;

/** Runs the Babel plugin that Metro runs for Reanimated. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    async transform(source, filename) {
      if (!SCRIPT_FILE.test(filename) || !WORKLET_MARKER.test(source)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        cwd: projectRoot,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => {
  const nativeGlobals = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(projectRoot, `node_modules/.vite/preview-${port}`),
    plugins: [
      react(),
      compileWorklets(),
      createEmployerSiteProxy(employerSiteUrl),
    ],
    define: {
      ...nativeGlobals,
      'import.meta.env.API_URL': JSON.stringify(apiUrl),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define: nativeGlobals },
        plugins: [compileWorklets()],
      },
    },
    server: { host, port, strictPort: true },
    preview: { host, port, strictPort: true },
    build: { chunkSizeWarningLimit: 4000 },
  };
});
