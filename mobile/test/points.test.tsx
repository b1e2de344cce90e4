import { TILESET } from '@cornerpost/map-tiles';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  network,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  server,
  setAppState,
  startApp,
  typeText,
} from './harness';
import { createFakeLocation } from './harness/fakeMap';
import { readStoredPoints } from '@/lib/map/pointStorage';

// The tests of this file share a database, so each one has a city of its own.
const CITIES = {
  Bilbao: { lat: 43.263, lon: -2.935 },
  Burgos: { lat: 42.344, lon: -3.697 },
  Cuenca: { lat: 40.07, lon: -2.137 },
  Girona: { lat: 41.979, lon: 2.821 },
  Huesca: { lat: 42.136, lon: -0.409 },
  Lugo: { lat: 43.01, lon: -7.556 },
  Madrid: { lat: 40.417, lon: -3.704 },
  Málaga: { lat: 36.721, lon: -4.421 },
  Murcia: { lat: 37.992, lon: -1.131 },
  Sevilla: { lat: 37.389, lon: -5.984 },
  Soria: { lat: 41.764, lon: -2.465 },
  Telde: { lat: 27.992, lon: -15.419 },
  Zamora: { lat: 41.503, lon: -5.745 },
};
const CLOSED = { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };
const ALWAYS_OPEN = Object.fromEntries(
  Object.keys(CLOSED).map((day) => [day, [{ opensAt: '00:00', closesAt: '24:00' }]]),
);
const METERS_PER_DEGREE = 111_195;

function createPointIn(city, { metersNorth = 0, ...overrides } = {}) {
  const { lat, lon } = CITIES[city];
  return server.createPoint({
    name: `Kiosk ${city}`,
    city,
    lat: lat + metersNorth / METERS_PER_DEGREE,
    lon,
    ...overrides,
  });
}

async function openPointsTab(location = createFakeLocation()) {
  const account = await server.signIn(await server.generateEmail());
  const services = await startApp({ account, services: { location } });
  await openTab('Points');
  return services;
}

function openPointsTabIn(city) {
  return openPointsTab(createFakeLocation({ status: 'located', coordinates: CITIES[city] }));
}

function setDeviceClock(instant) {
  const timerNames = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate'];
  const schedulerNames = ['nextTick', 'queueMicrotask', 'requestAnimationFrame', 'performance', 'hrtime'];
  jest.useFakeTimers({ now: new Date(instant), doNotFake: [...timerNames, ...schedulerNames] });
}

afterEach(() => jest.useRealTimers());

test('acceptance check 8: without location permission, the country and the city search show, with no nearest badge', async () => {
  await createPointIn('Madrid');

  await openPointsTab(createFakeLocation({ status: 'denied' }));

  expect(await screen.findByText('No location access')).toBeVisible();
  expect(screen.getByTestId('map')).toHaveProp('focus', { bounds: TILESET.bounds });
  expect(screen.getByRole('button', { name: 'Pin of Kiosk Madrid' })).toBeVisible();
  expect(screen.getByLabelText('Search by city')).toBeVisible();
  expect(screen.queryByText('Nearest')).toBeNull();
});

test('highlights the nearest point with its distance and walking time', async () => {
  await createPointIn('Bilbao', { name: 'Far kiosk', metersNorth: -900 });
  await createPointIn('Bilbao', { name: 'Near kiosk', metersNorth: 850 });

  await openPointsTabIn('Bilbao');

  expect(await screen.findByText('about 14 min walk')).toBeVisible();
  expect(screen.getByText('850 m')).toBeVisible();
  expect(screen.getByText('Nearest')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pin of Near kiosk' })).toBeSelected();
});

test('shows the distance alone when the route request fails', async () => {
  await createPointIn('Burgos', { metersNorth: 400 });
  network.failNextRequest('GET /route');

  await openPointsTabIn('Burgos');

  await waitFor(() => expect(network.listRequests('GET /route')).toHaveLength(1));
  expect(screen.getByText('400 m')).toBeVisible();
  expect(screen.queryByText(/min walk/)).toBeNull();
});

test('finds the user on return from the system settings, without a second prompt', async () => {
  await createPointIn('Cuenca');
  const { location, linking } = await openPointsTab(createFakeLocation({ status: 'denied' }));
  await pressButton('Open settings');

  setAppState('background');
  location.getPosition.mockResolvedValue({ status: 'located', coordinates: CITIES.Cuenca });
  setAppState('active');

  expect(await screen.findByText('Nearest')).toBeVisible();
  expect(linking.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(location.getPosition.mock.calls).toEqual([[{ canPrompt: true }], [{ canPrompt: false }]]);
});

test.each([
  ['disabled', 'Your phone’s location is off'],
  ['unavailable', 'We could not find you'],
])('explains a position that is %s', async (status, expectedText) => {
  await openPointsTab(createFakeLocation({ status }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('lists the points in view, nearest first', async () => {
  await createPointIn('Girona', { name: 'Shop A', metersNorth: 500 });
  await createPointIn('Girona', { name: 'Shop B', metersNorth: -200 });
  await createPointIn('Girona', { name: 'Shop C', metersNorth: 5000 });
  await openPointsTabIn('Girona');

  await pressButton('Back to the list of points');

  expect(await screen.findByText('2 points in view')).toBeVisible();
  expect(screen.getAllByText(/^Shop /).map(({ props }) => props.children)).toEqual(['Shop B', 'Shop A']);
});

test('"malaga" finds Málaga and shows its points', async () => {
  await createPointIn('Málaga');
  await createPointIn('Sevilla');
  await openPointsTab();
  await screen.findByText(/points in view/);

  await typeText('Search by city', 'malaga');
  await pressButton('Málaga');

  expect(await screen.findByText('1 point in view')).toBeVisible();
  expect(screen.getByText('Kiosk Málaga')).toBeVisible();
});

test('Open now removes closed points from the map and the list', async () => {
  await createPointIn('Huesca', { name: 'Open kiosk', hours: ALWAYS_OPEN, metersNorth: 300 });
  await createPointIn('Huesca', { name: 'Closed kiosk', hours: CLOSED });
  await openPointsTabIn('Huesca');
  await pressButton('Back to the list of points');
  await screen.findByText('Closed kiosk');

  await pressControl('checkbox', 'Open now');

  expect(screen.getByText('Open kiosk')).toBeVisible();
  expect(screen.queryByText('Closed kiosk')).toBeNull();
  expect(screen.queryByLabelText('Pin of Closed kiosk')).toBeNull();
});

test.each([
  ['Tuesday 02:00', '2026-07-07T02:00+01:00', 'Open until 04:00'],
  ['Tuesday 04:00', '2026-07-07T04:00+01:00', 'Opens Monday 19:00'],
  ['Monday 02:00', '2026-07-06T02:00+01:00', 'Opens today 19:00'],
])('reads Monday 19:00–04:00 at %s in the time zone of the point', async (name, instant, expectedText) => {
  const hours = { ...CLOSED, mon: [{ opensAt: '19:00', closesAt: '04:00' }] };
  await createPointIn('Telde', { name, hours, timezone: 'Atlantic/Canary' });
  setDeviceClock(instant);
  await openPointsTab();

  await pressButton(`Pin of ${name}`);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByText('19:00–04:00')).toBeVisible();
});

test('hands directions to the maps app of the platform', async () => {
  await createPointIn('Lugo');
  const { linking } = await openPointsTabIn('Lugo');

  await pressButton('Directions');

  expect(linking.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=43.010000,-7.556000',
      android: 'geo:43.010000,-7.556000?q=43.010000,-7.556000(Kiosk%20Lugo)',
    }),
  );
});

test('finds the nearest point after an offline restart', async () => {
  await createPointIn('Murcia');
  const { location } = await openPointsTabIn('Murcia');
  await waitFor(async () => expect(await readStoredPoints()).toBeDefined());

  network.goOffline();
  await restartApp({ services: { location } });
  await openTab('Points');

  expect(await screen.findByText('Nearest')).toBeVisible();
  expect(screen.getByText('Kiosk Murcia')).toBeVisible();
  expect(screen.getByText('You are offline')).toBeVisible();
});

test('drops a deactivated point on return to the tab', async () => {
  const point = await createPointIn('Soria');
  await createPointIn('Soria', { name: 'Second kiosk', metersNorth: 2000 });
  await openPointsTabIn('Soria');
  await screen.findByText('Nearest');

  await (await server.signInAdmin()).patch(`/admin/points/${point.id}`, { active: false });
  await openTab('Parcels');
  await openTab('Points');

  expect(await screen.findByText('Second kiosk')).toBeVisible();
  expect(screen.queryByLabelText('Pin of Kiosk Soria')).toBeNull();
});

test('offers a retry when the points fail to load', async () => {
  await createPointIn('Zamora');
  network.failNextRequest('GET /points');
  await openPointsTab();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Pin of Kiosk Zamora')).toBeVisible();
});
