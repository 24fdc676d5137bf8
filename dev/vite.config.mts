import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const port = Number(process.env.GATEFOLD_PORT ?? 5173);
const isWatching = process.env.GATEFOLD_WATCH !== '0';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  // Servers that share a cache directory invalidate each other's pre-bundled dependencies.
  cacheDir: `../node_modules/.vite/${port}`,
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  // The plugin defines `global` as `window`, which an AudioWorklet does not have.
  environments: {client: {define: {global: 'globalThis'}}},
  // A dependency that is found after start-up reloads the page. Vite skips its scan if it has a
  // cache, and the scan does not follow worker imports.
  optimizeDeps: {
    force: true,
    entries: ['index.html', 'audio/engineProcessor.ts'],
  },
  server: {
    host: '127.0.0.1',
    port,
    watch: isWatching ? {} : null,
  },
  build: {outDir: '../build/web', emptyOutDir: true},
});
