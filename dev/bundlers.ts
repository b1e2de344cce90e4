import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_ADDRESS, type DevSettings } from './settings';

const POLL_INTERVAL_MS = 250;
const WEB_DIRECTORY = path.join(import.meta.dirname, '../web');
const WEB_ENTRY_FILES = ['back-office/index.html', 'embed/index.html', 'embed.js'];

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Rebuilds web/dist, which the API serves, on every change. */
export function startWebBuilds(): ChildProcess[] {
  return ['vite.config.ts', 'vite.loader.config.ts'].map((configFile) =>
    // Both builds write to one directory, so neither may empty it.
    spawn('vite', ['build', '--watch', '--config', configFile, '--no-emptyOutDir', '--logLevel', 'warn'], {
      cwd: WEB_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
}

/** Resolves once the API has web pages to serve. A new clone has none until the first build ends. */
export async function waitForWebBuild(): Promise<void> {
  while (!WEB_ENTRY_FILES.every((file) => existsSync(path.join(WEB_DIRECTORY, 'dist', file)))) {
    await delay(POLL_INTERVAL_MS);
  }
}

export function startExpo({ publicHost, listenAddress, expoPort, apiPort }: DevSettings): ChildProcess {
  const hostType = listenAddress === LOOPBACK_ADDRESS ? 'localhost' : 'lan';
  return spawn('expo', ['start', '--port', String(expoPort), '--host', hostType], {
    cwd: path.join(import.meta.dirname, 'mobile'),
    stdio: 'inherit',
    env: {
      // Without the first two, Expo needs the internet to check versions and to download its debugger.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: `http://${publicHost}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
  });
}

/** Resolves once Expo answers requests or has exited. */
export async function waitForExpo(expo: ChildProcess, port: number): Promise<void> {
  while (isRunning(expo) && !(await fetch(`http://${LOOPBACK_ADDRESS}:${port}/status`).catch(() => null))) {
    await delay(POLL_INTERVAL_MS);
  }
}

export async function stopBundler(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill();
    await once(child, 'exit');
  }
}
