import path from 'node:path';
import { medusaIntegrationTestRunner } from '@medusajs/test-utils';
import { startCornerpost } from './cornerpost';
import { seedStore } from './seedStore';
import { createCustomer, createStaff } from './storeClients';

/**
 * Runs the tests in a real Medusa that has the built plugin, against a real Cornerpost server.
 * The objects that `defineTests` receives are filled in before the first test.
 */
export function describeStore(defineTests) {
  const [cornerpost, seed, customer, staff] = [{}, {}, {}, {}];

  beforeAll(async () => {
    Object.assign(cornerpost, await startCornerpost());
    process.env.CORNERPOST_PLUGIN_OPTIONS = JSON.stringify(await cornerpost.createPluginOptions());
  });
  afterAll(() => cornerpost.stop());

  medusaIntegrationTestRunner({
    cwd: path.join(__dirname, 'store'),
    testSuite({ api, getContainer }) {
      beforeAll(async () => {
        Object.assign(seed, await seedStore(api, getContainer()));
        Object.assign(customer, createCustomer(api, seed));
        Object.assign(staff, createStaff(api, seed));
      });
      defineTests({ api, cornerpost, seed, customer, staff });
    },
  });
}
