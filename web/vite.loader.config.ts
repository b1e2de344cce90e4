import { defineConfig } from 'vite';

// Stores load /embed.js with a plain script tag, so it is a classic script with a fixed name and no chunks.
export default defineConfig({
  build: {
    emptyOutDir: false,
    lib: { entry: 'embed/loader/index.ts', name: 'Cornerpost', formats: ['iife'], fileName: () => 'embed.js' },
  },
});
