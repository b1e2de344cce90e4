import axe from 'axe-core';

/** Runs axe on a page or frame. Returns one line for each violation. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`);
}

/** Returns a set that collects the origin of every network request that the page makes from now on. */
export function recordRequestOrigins(page) {
  const origins = new Set();
  page.on('request', (request) => {
    if (request.url().startsWith('http')) {
      origins.add(new URL(request.url()).origin);
    }
  });
  return origins;
}
