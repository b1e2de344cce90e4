// The entry point of `npm run dev`.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runCommand } from '@cornerpost/server/command';
import { printBanner } from './banner';
import { startExpo, startWebBuilds, stopBundler, waitForExpo, waitForWebBuild } from './bundlers';
import { startCheckoutServer } from './checkout/server';
import { startInboxServer } from './inbox/server';
import { startSmtpServer } from './inbox/smtpServer';
import { createInbox } from './inbox/store';
import { startDevApi } from './server/api';
import { loadDevSettings } from './settings';

await runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { 'skip-expo': { type: 'boolean' }, 'skip-web-build': { type: 'boolean' } },
  });
  const startsExpo = !flags['skip-expo'];
  const buildsWeb = !flags['skip-web-build'];
  const settings = await loadDevSettings({ startsExpo });

  const inbox = createInbox();
  await startSmtpServer(inbox, settings.smtpPort);
  await startInboxServer(inbox, settings.inboxPort);
  const checkout = await startCheckoutServer({
    port: settings.checkoutPort,
    serverUrl: `http://localhost:${settings.apiPort}`,
  });
  const api = await startDevApi(settings, inbox);

  const expo = startsExpo ? startExpo(settings) : null;
  const bundlers = [...(buildsWeb ? startWebBuilds() : []), ...(expo ? [expo] : [])];
  const stopRequested = Promise.race([
    // The listeners stay: npm forwards the Ctrl-C that this process has already received from the terminal.
    new Promise<number>((resolve) => process.on('SIGINT', () => resolve(0)).on('SIGTERM', () => resolve(0))),
    ...bundlers.map((bundler) => once(bundler, 'exit').then(() => bundler.exitCode ?? 0)),
    api.jobsStopped.then(() => 1),
  ]);

  const bundlersReady = Promise.all([expo && waitForExpo(expo, settings.expoPort), buildsWeb && waitForWebBuild()]);
  await Promise.race([bundlersReady.then(() => printBanner(settings, { startsExpo })), stopRequested]);

  const exitCode = await stopRequested;
  await Promise.all([...bundlers.map(stopBundler), api.stop(), checkout.close()]);
  process.exit(exitCode);
});
