import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...plain.map(ending => `.web${ending}`), ...plain];

// React Native libraries ship JSX in .js files, and import phone-only names
// that they never call in a browser.
const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
  resolve: { extensions },
};

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: './',
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // One script, so that nothing is left to fetch once the app has loaded.
    chunkSizeWarningLimit: 2500,
    rolldownOptions,
  },
}));
