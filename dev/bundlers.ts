import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_ADDRESS, type DevSettings } from './settings';

const EXPO_POLL_INTERVAL_MS = 250;

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Rebuilds web/dist, which the API serves, on every change. */
export function startWebBuilds(): ChildProcess[] {
  return ['vite.config.ts', 'vite.loader.config.ts'].map((configFile) =>
    // Both builds write to one directory, so neither may empty it.
    spawn('vite', ['build', '--watch', '--config', configFile, '--no-emptyOutDir', '--logLevel', 'warn'], {
      cwd: path.join(import.meta.dirname, '../web'),
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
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
    await delay(EXPO_POLL_INTERVAL_MS);
  }
}

export async function stopBundler(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill();
    await once(child, 'exit');
  }
}
