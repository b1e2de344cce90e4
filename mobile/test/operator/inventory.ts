import { screen, waitFor } from '@testing-library/react-native';
import { network, openTab, pressButton, pressControl, restartApp, server, setAppState, typeText } from '../harness';
import { getInventoryItems, getParcelStatus, openHeldParcel, sendWrongCodes, startOperatorApp } from './steps';
import { queryClient } from '@/lib/queryClient';

async function createOverdueParcel(options = {}) {
  await server.advanceClock({ hours: -15 * 24 });
  const parcel = await server.createReadyParcel(options);
  await server.advanceClock({ hours: 15 * 24 });
  return parcel;
}

/** Opens an inventory in which A2 is due for return, A3 requires ID and A4 is locked. */
async function openMixedInventory() {
  const { point, operator } = await createOverdueParcel({ recipientName: 'Andrés Ruiz' });
  await server.createStoredParcel({ point, operator, requireId: true });
  const lockedParcel = await server.createReadyParcel({ point, operator, recipientName: 'Łucja Núñez' });
  await sendWrongCodes({ operator, code: lockedParcel.code, shipmentId: lockedParcel.shipment.id });
  await startOperatorApp(operator, 'Inventory');
  await screen.findByText('Held (3)');
}

function listShownLockers() {
  return screen.queryAllByLabelText(/^Locker \w+,/).map(({ props }) => /\w+(?=,)/.exec(props.accessibilityLabel)[0]);
}

function searchInventory(text) {
  return typeText('Name, number or locker', text);
}

describe('Inventory', () => {
  test('shows each parcel with its locker and age', async () => {
    const { operator, shipment } = await createOverdueParcel();

    await startOperatorApp(operator, 'Inventory');

    const row = await screen.findByLabelText(/^Locker A2/);
    expect(row).toHaveTextContent(`A2Marta García${shipment.trackingNo} · 15 daysTo return`);
  });

  test('counts free lockers and parcels to return in the header', async () => {
    await openMixedInventory();

    expect(screen.getByText('2 of 5 lockers free · 1 to return')).toBeOnTheScreen();
  });

  test.each([
    ['To return', ['A2']],
    ['ID required', ['A3']],
    ['Locked', ['A4']],
  ])('filters by "%s"', async (filterName, expectedLockers) => {
    await openMixedInventory();

    await pressControl('radio', filterName);

    expect(listShownLockers()).toEqual(expectedLockers);
  });

  test('narrows the list to the search', async () => {
    await openMixedInventory();

    await searchInventory('lucja nunez');

    expect(listShownLockers()).toEqual(['A4']);
  });

  test('offers to show all parcels when none matches', async () => {
    await openMixedInventory();
    await searchInventory('nobody');

    await pressButton('Show all');

    expect(listShownLockers().sort()).toEqual(['A2', 'A3', 'A4']);
  });

  test('shows the cached parcels under a banner after a cold start offline', async () => {
    const { operator } = await server.createStoredParcel();
    await startOperatorApp(operator);
    await screen.findByText(/4 of 5 lockers free/);
    network.goOffline();

    await restartApp();
    await openTab('Inventory');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(listShownLockers()).toEqual(['A2']);
  });
});

describe('a held parcel', () => {
  test('can be moved to another locker', async () => {
    const { operator, shipment } = await server.createStoredParcel();
    await startOperatorApp(operator);
    await openHeldParcel(shipment);

    await pressButton('Move to another locker');
    await pressControl('radio', 'Locker A5, size L');
    await pressButton('Move to A5');

    expect(await screen.findByLabelText('Locker A5')).toBeOnTheScreen();
    expect(await getInventoryItems(operator)).toMatchObject([{ lockerLabel: 'A5' }]);
  });

  test('stays on screen when a move succeeds after its form was closed', async () => {
    const { operator, shipment } = await server.createStoredParcel();
    await startOperatorApp(operator);
    await openHeldParcel(shipment);
    const response = network.holdNextResponse(`POST /inventory/${shipment.id}/reassign-locker`);
    await pressButton('Move to another locker');
    await pressControl('radio', 'Locker A5, size L');
    await pressButton('Move to A5');
    await pressButton('Back');

    await response.release();

    await screen.findByText('Moved to A5');
    expect(screen.getByRole('heading', { name: 'Held parcel' })).toBeOnTheScreen();
  });

  test('cannot be released for return before 14 days', async () => {
    const { operator, shipment } = await server.createStoredParcel();
    await server.advanceClock({ days: 13 });
    await startOperatorApp(operator);

    await openHeldParcel(shipment);

    expect(await screen.findByText('13 days')).toBeOnTheScreen();
    expect(screen.queryByText('Release for return')).toBeNull();
  });

  test('can be released for return after 14 days', async () => {
    const parcel = await createOverdueParcel();
    await startOperatorApp(parcel.operator);
    await openHeldParcel(parcel.shipment);

    await pressButton(/^Release for return/);
    await pressButton('Release');

    expect(await screen.findByText('No parcels held')).toBeOnTheScreen();
    expect(await getParcelStatus(parcel)).toBe('returned');
  });

  test('is not released offline', async () => {
    const parcel = await createOverdueParcel();
    await startOperatorApp(parcel.operator);
    await openHeldParcel(parcel.shipment);
    network.goOffline();

    await pressButton(/^Release for return/);
    await pressButton('Release');

    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
    expect(await getParcelStatus(parcel)).toBe('ready');
  });

  test('says so when a colleague has handed it over', async () => {
    const { operator, shipment, code } = await server.createReadyParcel();
    await startOperatorApp(operator);
    await openHeldParcel(shipment);

    setAppState('background');
    await operator.post('/handover', { code });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    setAppState('active');

    expect(await screen.findByText('No longer held here')).toBeOnTheScreen();
  });
});
