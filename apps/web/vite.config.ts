import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// The `.web.*` files come first so that React Native libraries pick their own browser code.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  base: '/app/',
  plugins: [
    react(),
    // Precaches the build output and never an API response. src/apply-update.ts handles updates.
    VitePWA({
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{html,css,js,ttf,svg}'],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
      manifest: {
        name: 'Aforesaid',
        short_name: 'Aforesaid',
        description: 'One private, searchable archive of your AI chats',
        theme_color: '#006b7a',
        background_color: '#006b7a',
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
  ],
  // In kB, just under the largest file that Workbox precaches. MathJax is one lazy chunk.
  build: { chunkSizeWarningLimit: 2000 },
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
}));
