import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Several React Native libraries keep their browser code in `.web.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.jsx', '.json'];
// react-native-qrcode-svg ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/hq/',
  plugins: [react()],
  // React Native's libraries expect these two globals.
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { chunkSizeWarningLimit: 3000, rolldownOptions: { moduleTypes } },
}));
