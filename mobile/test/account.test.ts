import { formatCode } from '@cornerpost/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  network,
  openLink,
  openTab,
  pressButton,
  pressControl,
  requestSignInCode,
  restartApp,
  server,
  setAppState,
  signInThroughApp,
  startApp,
  stopApp,
  typeText,
} from './harness';

const EMPTY_PARCELS_TEXT = 'No parcels yet — merchants will send them to your contact.';

async function enterWrongCode(contact) {
  await typeText('6-digit code', await server.getWrongCode(await server.getLastCode(contact)));
  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
}

async function openSettings(options) {
  const services = await startApp(options);
  await openTab('Settings');
  return services;
}

async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Send code');
}

async function signInOperator() {
  return server.signInOperator({ point: await server.createPoint() });
}

describe('sign-in', () => {
  test('acceptance check 1: a phone number and its code open an empty Parcels tab', async () => {
    await startApp();

    await signInThroughApp(await server.generatePhone());

    expect(await screen.findByText(EMPTY_PARCELS_TEXT)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Parcels' })).toBeVisible();
  });

  test('asks for a missing country code without calling the server', async () => {
    await startApp();

    await typeText('Phone number or e-mail', '612 34 56 78');
    await pressButton('Send code');

    expect(await screen.findByText(/^Start the number with its country code/)).toBeVisible();
    expect(network.listRequests('POST /auth/code')).toEqual([]);
  });

  test('sends one code on a double tap', async () => {
    await startApp();
    await typeText('Phone number or e-mail', await server.generateEmail());
    const button = screen.getByRole('button', { name: 'Send code' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByLabelText('6-digit code');
    expect(network.listRequests('POST /auth/code')).toHaveLength(1);
  });

  test('shows the tries left after a wrong code', async () => {
    const email = await server.generateEmail();
    await startApp();
    await requestSignInCode(email);

    await enterWrongCode(email);

    expect(screen.getByText('Wrong code. 4 tries left.')).toBeVisible();
  });

  test('shows the remaining time of the lock after the fifth wrong code', async () => {
    const email = await server.generateEmail();
    await startApp();
    await requestSignInCode(email);

    for (let attempt = 1; attempt <= 5; attempt += 1) {
      await enterWrongCode(email);
    }

    expect(screen.getByText(/^You can ask for a new code in (10:00|9:\d\d)\.$/)).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toBeDisabled();
  });

  test('disables Resend during its countdown', async () => {
    await startApp();

    await requestSignInCode(await server.generateEmail());

    expect(screen.getByRole('button', { name: /^Resend code in (1:00|0:\d\d)$/ })).toBeDisabled();
  });

  test('resends the code once 60 seconds have passed', async () => {
    const email = await server.generateEmail();
    await startApp();
    await requestSignInCode(email);
    await server.advanceClock({ seconds: 60 });
    const deviceClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await pressButton('Resend code').finally(() => deviceClock.mockRestore());

    await screen.findByText('New code sent');
    expect(await server.getEmailsTo(email)).toHaveLength(2);
  });

  test('accepts the code that was sent just before a restart', async () => {
    const email = await server.generateEmail();
    await startApp();
    await requestSignInCode(email);
    await restartApp();

    await signInThroughApp(email);

    expect(await screen.findByText(EMPTY_PARCELS_TEXT)).toBeVisible();
  });

  test('leads someone without WhatsApp to an e-mail field', async () => {
    await startApp();
    await requestSignInCode(await server.generatePhone());

    await pressButton('No WhatsApp? Use e-mail instead');

    expect(await screen.findByLabelText('E-mail or phone number')).toHaveDisplayValue('');
  });

  test('still takes a phone number after switching to e-mail', async () => {
    const phone = await server.generatePhone();
    await startApp();
    await requestSignInCode(phone);
    await pressButton('No WhatsApp? Use e-mail instead');

    await typeText('E-mail or phone number', phone);
    await pressButton('Send code');

    expect(await screen.findByText('No WhatsApp? Use e-mail instead')).toBeVisible();
  });
});

describe('roles', () => {
  test('signs in to the tabs of the last active role', async () => {
    const merchant = await server.signInMerchant();
    await merchant.patch('/me', { activeRole: 'recipient' });
    await openSettings({ account: merchant });
    await pressControl('radio', 'Merchant');
    await waitFor(async () => expect((await merchant.get('/me')).body.activeRole).toBe('merchant'));
    await signOut();

    await signInThroughApp(merchant.user.email);

    expect(await screen.findByRole('heading', { name: 'Shipments' })).toBeVisible();
  });

  test('switches the role offline', async () => {
    await openSettings({ account: await signInOperator(), role: 'operator' });
    network.goOffline();

    await pressControl('radio', 'Recipient');

    expect(await screen.findByRole('heading', { name: 'Parcels' })).toBeVisible();
  });

  test('offers only the roles that the user holds', async () => {
    await openSettings({ account: await signInOperator() });

    expect(await screen.findByRole('radio', { name: 'Operator' })).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Merchant' })).toBeNull();
  });

  test('leaves a revoked role with a message', async () => {
    const operator = await signInOperator();
    await server.assignRoles({ contact: operator.user.email, roles: ['recipient'] });

    await startApp({ account: operator, role: 'operator' });

    expect(await screen.findByText('You no longer have operator access')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Parcels' })).toBeVisible();
  });

  test('ignores a link to a screen of another role', async () => {
    await startApp({ account: await server.signIn() });

    openLink('/inventory');

    expect(screen.getByRole('heading', { name: 'Parcels' })).toBeVisible();
  });

  test('leads back from an unknown link', async () => {
    await startApp({ account: await server.signIn() });
    openLink('/no-such-screen');

    await pressButton('Back to Cornerpost');

    expect(await screen.findByRole('heading', { name: 'Parcels' })).toBeVisible();
  });
});

describe('end of a session', () => {
  test('leads an expired session to sign-in with a message', async () => {
    await startApp({ account: await server.signIn() });
    await screen.findByText(EMPTY_PARCELS_TEXT);
    await server.advanceClock({ days: 92 });

    setAppState('background');
    setAppState('active');

    expect(await screen.findByText('Send code')).toBeVisible();
    expect(screen.getByText('Your session has expired')).toBeVisible();
  });

  test('revokes the token on sign-out', async () => {
    const account = await server.signIn();
    await startApp({ account });

    await signOut();

    await waitFor(async () => expect((await account.get('/me')).status).toBe(401));
  });

  test('leaves nothing in storage after an offline sign-out', async () => {
    const { recipient } = await server.createReadyParcel();
    await startApp({ account: recipient });
    await screen.findByText('Show code');
    network.goOffline();

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('shows the next user no parcel from a late response to the previous one', async () => {
    const { recipient } = await server.createReadyParcel();
    const lateResponse = network.holdNextResponse('GET /parcels');
    await startApp({ account: recipient });
    await lateResponse.handled;
    await signOut();
    await signInThroughApp(await server.generateEmail());
    await screen.findByText(EMPTY_PARCELS_TEXT);

    await lateResponse.release();
    network.goOffline();
    await restartApp();

    expect(await screen.findByText(EMPTY_PARCELS_TEXT)).toBeVisible();
  });

  test('stores no pickup code that arrives after its user has signed out', async () => {
    const { recipient, shipment } = await server.createReadyParcel();
    const lateResponse = network.holdNextResponse(`POST /parcels/${shipment.id}/code`);
    await startApp({ account: recipient });
    await lateResponse.handled;
    await signOut();
    await signInThroughApp(await server.generateEmail());
    await screen.findByText(EMPTY_PARCELS_TEXT);

    await lateResponse.release();

    expect(await AsyncStorage.getItem('user:pickup-codes')).toBeNull();
  });

  test('shows the next user nothing that a damaged session entry left behind', async () => {
    const { recipient } = await server.createReadyParcel();
    await startApp({ account: recipient });
    await screen.findByText('Show code');
    await stopApp();
    await AsyncStorage.setItem('user:session', '{"session":{"tok');
    await startApp();
    network.holdNextResponse('GET /parcels');

    await signInThroughApp(await server.generateEmail());

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('Show code')).toBeNull();
  });
});

describe('Settings', () => {
  async function saveName(name) {
    await pressButton(/^Edit profile/);
    await pressButton(/^Name/);
    await typeText('Name', name);
    await pressButton('Save');
  }

  test('saves a new name', async () => {
    const account = await server.signIn();
    await openSettings({ account });

    await saveName(' Łucja Núñez ');

    expect(await screen.findByRole('button', { name: 'Name, Łucja Núñez' })).toBeVisible();
    expect((await account.get('/me')).body.name).toBe('Łucja Núñez');
  });

  test('keeps the typed name when saving fails', async () => {
    await openSettings({ account: await server.signIn() });
    network.failNextRequest('PATCH /me', 502);

    await saveName('Marta');

    expect(await screen.findByText('Something went wrong')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marta');
  });

  test('does not repeat a write after a network error', async () => {
    await openSettings({ account: await server.signIn() });
    network.failNextRequest('PATCH /me', 'network');

    await saveName('Marta');

    await screen.findByText('Cannot reach Cornerpost');
    expect(network.listRequests('PATCH /me')).toHaveLength(1);
  });

  test('does not queue a write made offline', async () => {
    await openSettings({ account: await server.signIn() });
    network.goOffline();
    await pressControl('radio', 'WhatsApp');
    await screen.findByText(/^Connection needed/);

    network.goOnline();
    await saveName('Marta');

    await screen.findByRole('button', { name: 'Name, Marta' });
    expect(network.listRequests('PATCH /me').map(({ body }) => body)).toEqual([{ name: 'Marta' }]);
  });

  test('saves the notice channel and asks for the contact that it needs', async () => {
    const account = await server.signIn();
    await openSettings({ account });

    await pressControl('radio', 'WhatsApp');

    expect(await screen.findByText('No phone number yet')).toBeVisible();
    expect((await account.get('/me')).body.notifyChannel).toBe('whatsapp');
  });

  test('lists the parcels of a phone number once it is verified', async () => {
    const phone = await server.generatePhone();
    const shipment = await server.createShipment({ recipientEmail: null, recipientPhone: phone });
    await openSettings({ account: await server.signIn() });

    await pressButton(/^Edit profile/);
    await pressButton('Phone, Add a phone number');
    await typeText('Phone number', phone);
    await pressButton('Send code');
    await screen.findByLabelText('6-digit code');
    await typeText('6-digit code', await server.getLastCode(phone));
    await screen.findByRole('button', { name: /^Phone, \+34 6/ });
    await pressButton('Back');
    await openTab('Parcels');

    expect(await screen.findByText(shipment.trackingNo)).toBeVisible();
  });

  test('refuses a phone number in the form that changes the e-mail', async () => {
    await openSettings({ account: await server.signIn() });
    await pressButton(/^Edit profile/);
    await pressButton(/^E-mail, /);

    await typeText('E-mail', '+34612345678');
    await pressButton('Send code');

    expect(await screen.findByText('Enter an e-mail address')).toBeVisible();
  });

  test('opens the privacy page of the server', async () => {
    const { linking, apiUrl } = await openSettings({ account: await server.signIn() });

    await pressButton(/^Privacy/);

    expect(linking.openUrl).toHaveBeenCalledWith(`${apiUrl}/privacy`);
  });

  test('shows the app version', async () => {
    await openSettings({ account: await server.signIn() });

    expect(await screen.findByText(/^Cornerpost \d+\.\d+\.\d+$/)).toBeVisible();
  });
});

describe('account deletion', () => {
  async function openDeletion(account) {
    await openSettings({ account });
    await pressButton('Delete my account');
  }

  test('acceptance check 10: deletion signs out, and the same contact starts a new empty account', async () => {
    const { recipient } = await server.createReadyParcel();
    await openDeletion(recipient);

    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');

    expect(await screen.findByText('Your account was deleted')).toBeVisible();
    await signInThroughApp(recipient.user.email);
    expect(await screen.findByText(EMPTY_PARCELS_TEXT)).toBeVisible();
  });

  test('stays disabled until the whole word is typed', async () => {
    await openDeletion(await server.signIn());

    await typeText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('warns about a ready parcel and shows the code to save', async () => {
    const { recipient, code } = await server.createReadyParcel();

    await openDeletion(recipient);

    expect(await screen.findByText('1 parcel is waiting for you')).toBeVisible();
    expect(await screen.findByText(formatCode(code))).toBeVisible();
  });

  test('cannot be confirmed from a cached list of parcels', async () => {
    await startApp({ account: await server.signIn() });
    await screen.findByText(EMPTY_PARCELS_TEXT);
    await openTab('Settings');
    network.failNextRequest('GET /parcels', 503);

    await pressButton('Delete my account');

    await screen.findByText('Something went wrong');
    expect(screen.queryByLabelText('Type DELETE to confirm')).toBeNull();
  });

  test('says that the account was deleted when a lost response is retried', async () => {
    await openDeletion(await server.signIn());
    await typeText('Type DELETE to confirm', 'DELETE');
    network.failNextRequest('DELETE /me', 'lost-response');
    await pressButton('Delete my account');
    await screen.findByText('Cannot reach Cornerpost');

    await pressButton('Delete my account');

    expect(await screen.findByText('Your account was deleted')).toBeVisible();
  });

  test('warns that a parcel on the way goes back to the merchant', async () => {
    const shipment = await server.createShipment();

    await openDeletion(await server.signIn(shipment.recipientEmail));

    expect(await screen.findByText('Parcels that have not arrived yet will go back to the merchant.')).toBeVisible();
  });
});
