import QRCode from 'qrcode';
import { TEST_LOGINS } from './seed/logins';
import type { DevSettings } from './settings';

const LABEL_WIDTH = 24;

function formatRows(rows: [label: string, value: string][]): string {
  return rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`).join('\n');
}

export async function printBanner(settings: DevSettings, { startsExpo }: { startsExpo: boolean }): Promise<void> {
  const apiUrl = `http://localhost:${settings.apiPort}`;
  const addresses: [string, string][] = [
    ['Inbox', `http://localhost:${settings.inboxPort}`],
    ['Back office', `${apiUrl}/back-office/`],
    ['Sample checkout', `http://localhost:${settings.checkoutPort}`],
    ['API', apiUrl],
    ['API reference', `${apiUrl}/docs`],
  ];
  if (startsExpo) {
    const expoUrl = `exp://${settings.publicHost}:${settings.expoPort}`;
    addresses.unshift(
      ['App on a phone', `${expoUrl} (scan the QR code above with Expo Go)`],
      ['App in a browser', `http://localhost:${settings.expoPort}`],
    );
    // Expo prints no QR code in headless mode. Colours keep this one dark on light in any terminal theme.
    console.log(
      await QRCode.toString(expoUrl, process.stdout.isTTY ? { type: 'terminal', small: true } : { type: 'utf8' }),
    );
  }

  console.log(`
Cornerpost is running. Ctrl-C stops it.

${formatRows(addresses)}

Test logins. Each sign-in code appears here and in the inbox.

${formatRows(Object.values(TEST_LOGINS).map(({ contact, description }) => [contact, description]))}
`);
}
