import { screen } from '@testing-library/react-native';
import { network, openTab, pressButton, restartApp, server, signInThroughApp, startApp } from './harness';

test('acceptance check 1', async () => {
  await startApp();
  await signInThroughApp(await server.generatePhone());
  expect(await screen.findByText('No parcels yet — merchants will send them to your contact.')).toBeVisible();
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Send code');
});
test('code', async () => {
  const { recipient, code } = await server.createReadyParcel();
  await startApp({ account: recipient });
  await pressButton('Show code');
  await screen.findByText(code.slice(0, 3) + ' ' + code.slice(3));
  network.goOffline();
  await restartApp();
  await pressButton('Show code');
  await screen.findByText(code.slice(0, 3) + ' ' + code.slice(3));
});
