import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  build: {
    // Inlined assets are data: URLs, which the Content-Security-Policy refuses for fonts and fetches.
    assetsInlineLimit: 0,
    // The map tiles are one chunk, loaded on demand.
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { input: { 'back-office': 'back-office/index.html', embed: 'embed/index.html' } },
  },
});
