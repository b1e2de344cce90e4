const path = require('node:path');
const { defineConfig } = require('@medusajs/framework/utils');

const pluginDirectory = path.resolve(__dirname, '../..');

module.exports = defineConfig({
  projectConfig: { http: { jwtSecret: 'test', cookieSecret: 'test' } },
  plugins: [{ resolve: pluginDirectory, options: JSON.parse(process.env.CORNERPOST_PLUGIN_OPTIONS) }],
  modules: [
    {
      resolve: '@medusajs/medusa/fulfillment',
      dependencies: ['cornerpost', 'locking', 'query'],
      options: {
        providers: [
          { resolve: '@medusajs/medusa/fulfillment-manual', id: 'manual' },
          { resolve: path.join(pluginDirectory, '.medusa/server/src/providers/cornerpost'), id: 'cornerpost' },
        ],
      },
    },
  ],
});
