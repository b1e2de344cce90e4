import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { network, openTab, pressButton, pressControl, restartApp, server, setAppState } from '../harness';
import { createIdPhoto, startOperatorApp } from './steps';
import { queryClient } from '@/lib/queryClient';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

async function openHistory(operator) {
  await startOperatorApp(operator, 'Inventory');
  await pressControl('radio', 'History');
}

async function openIdPhoto() {
  const { operator, shipment, code } = await server.createReadyParcel({ requireId: true });
  const { body } = await operator.post('/handover', { code, idNumber: '12345678Z', photo: await createIdPhoto() });
  await openHistory(operator);
  await pressButton(`View ID photo for ${shipment.trackingNo}`);
  await screen.findByLabelText('The collector’s ID');
  return (await operator.get(`/handovers/${body.handoverId}/photo`)).body.toString('base64');
}

describe('History', () => {
  test('lists each of today’s actions once, newest first', async () => {
    const { operator, code } = await server.createReadyParcel();
    await operator.post('/handover', { code });

    await openHistory(operator);

    expect(await screen.findByText('1 received · 1 handed over')).toBeOnTheScreen();
    const actions = screen.getAllByText(/\d\d:\d\d$/).map(({ props }) => props.children.split(' · ')[0]);
    expect(actions).toEqual(['Handed over', 'Received']);
  });

  test('uses the days and times of the point’s time zone', async () => {
    const offsetMs = 14 * HOUR_MS;
    const localMidnight = Math.floor((Date.now() + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
    await server.setClock(new Date(localMidnight - HOUR_MS / 2));
    const point = await server.createPoint({ timezone: 'Pacific/Kiritimati' });
    const { operator } = await server.createStoredParcel({ point });
    await openHistory(operator);
    await screen.findByText('Nothing on this day');

    const [, yesterday] = within(screen.getByLabelText('Day')).getAllByRole('radio');
    await act(async () => fireEvent.press(yesterday));

    expect(await screen.findByText('Received · 23:30')).toBeOnTheScreen();
  });

  test('shows the cached day under a banner after a cold start offline', async () => {
    const { operator, shipment } = await server.createStoredParcel();
    await openHistory(operator);
    await screen.findByText('1 received');
    network.goOffline();

    await restartApp();
    await openTab('Inventory');
    await pressControl('radio', 'History');

    expect(await screen.findByText(shipment.trackingNo)).toBeOnTheScreen();
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});

describe('the ID photo of a hand-over', () => {
  test('opens from its row without an image cache', async () => {
    const photo = await openIdPhoto();

    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
      source: { uri: `data:image/jpeg;base64,${photo}` },
      cachePolicy: 'none',
    });
  });

  test('is hidden while the app is in the background', async () => {
    await openIdPhoto();

    setAppState('background');

    expect(screen.queryByLabelText('The collector’s ID')).toBeNull();
  });

  test('is in neither storage nor memory once its screen is closed', async () => {
    const photo = await openIdPhoto();

    await pressButton('Back');

    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(photo);
    await waitFor(() => expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(photo));
  });
});
