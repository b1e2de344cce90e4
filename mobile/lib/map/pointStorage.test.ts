import { createPoint, createScatteredPoints } from '@cornerpost/map-tiles/test';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { confirmStoredPoints, readStoredPoints, storePoints } from './pointStorage';

afterEach(() => {
  jest.useRealTimers();
  return AsyncStorage.clear();
});

async function listStoredByteCounts() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.byteLength(value));
}

test('restores the points as they were stored', async () => {
  const list = { points: createScatteredPoints(1200), etag: 'W/"1"' };

  await storePoints(list);

  expect(await readStoredPoints()).toMatchObject(list);
});

test('stores 10,000 points well within the limits of AsyncStorage on Android', async () => {
  await storePoints({ points: createScatteredPoints(10_000), etag: null });

  const byteCounts = await listStoredByteCounts();
  expect((await readStoredPoints()).points).toHaveLength(10_000);
  expect(Math.max(...byteCounts)).toBeLessThan(200_000);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(2_000_000);
});

test('removes the chunks of a longer, earlier list', async () => {
  await storePoints({ points: createScatteredPoints(2000), etag: null });

  await storePoints({ points: [createPoint()], etag: null });

  expect(await listStoredByteCounts()).toHaveLength(2);
});

test('keeps the earlier list when a new one is too large to store', async () => {
  await storePoints({ points: [createPoint()], etag: 'small' });

  await storePoints({ points: createScatteredPoints(25_000), etag: 'large' });

  expect(await readStoredPoints()).toMatchObject({ etag: 'small' });
});

test('restores nothing when a chunk is missing', async () => {
  await storePoints({ points: createScatteredPoints(1200), etag: null });

  await AsyncStorage.removeItem('user:points:1');

  expect(await readStoredPoints()).toBeUndefined();
});

test('dates a confirmed list from its confirmation', async () => {
  const list = { points: [createPoint()], etag: 'W/"1"' };
  await storePoints(list);
  jest.useFakeTimers({ now: 4_000_000_000_000 });

  await confirmStoredPoints(list);

  expect(await readStoredPoints()).toMatchObject({ updatedAt: 4_000_000_000_000 });
});
