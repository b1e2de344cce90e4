import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { ConfigError, loadDatabaseUrl } from '@cornerpost/server/config';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/cornerpost_dev';
const MAX_PORT = 65_535;

export interface DevSettings {
  databaseUrl: string;
  /** The name under which a phone reaches this machine. */
  publicHost: string;
  /** The address on which the API and Expo listen. Everything else listens on loopback. */
  listenAddress: string;
  apiPort: number;
  expoPort: number;
  inboxPort: number;
  smtpPort: number;
  checkoutPort: number;
}

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Wi-Fi routers mostly assign 192.168.x.x; VPNs and container bridges mostly use the other private ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

function readPort(variable: string, defaultPort: number): number {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new ConfigError(`${variable} must be a port from 1 to ${MAX_PORT}, received "${process.env[variable]}".`);
  }
  return port;
}

async function readFreePort(variable: string, defaultPort: number): Promise<number> {
  const port = readPort(variable, defaultPort);
  const probe = createServer().listen(port, LOOPBACK_ADDRESS);
  try {
    await once(probe, 'listening');
  } catch {
    throw new ConfigError(`Port ${port} is not available. Stop what uses it, or set ${variable} to another port.`);
  }
  await once(probe.close(), 'close');
  return port;
}

export async function loadDevSettings({ startsExpo }: { startsExpo: boolean }): Promise<DevSettings> {
  const publicHost = process.env.DEV_HOST || findLanAddress() || 'localhost';
  const readExpoPort = startsExpo ? readFreePort : readPort;
  return {
    databaseUrl: loadDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL }),
    publicHost,
    listenAddress: ['localhost', LOOPBACK_ADDRESS].includes(publicHost) ? LOOPBACK_ADDRESS : '0.0.0.0',
    apiPort: await readFreePort('DEV_API_PORT', 3000),
    expoPort: await readExpoPort('DEV_EXPO_PORT', 8081),
    inboxPort: await readFreePort('DEV_INBOX_PORT', 8025),
    smtpPort: await readFreePort('DEV_SMTP_PORT', 2525),
    checkoutPort: await readFreePort('DEV_CHECKOUT_PORT', 3001),
  };
}
