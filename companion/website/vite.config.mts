import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import appConfig from '../../app.json' with { type: 'json' };

const apiUrl = process.env.API_URL ?? appConfig.apiUrl;
const serverOptions = {
  host: process.env.DEV_HOST ?? '127.0.0.1',
  port: Number(process.env.WEBSITE_PORT ?? 5174),
  strictPort: true,
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: `../../node_modules/.vite/website-${serverOptions.port}`,
  plugins: [react()],
  define: { 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
  server: serverOptions,
  preview: serverOptions,
  build: { chunkSizeWarningLimit: 1000 },
});
