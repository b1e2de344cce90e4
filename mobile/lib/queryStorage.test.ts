import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import {
  getPersistedOptions,
  loadQueryEntries,
  removeUnpinnedQueryEntries,
  saveQueryEntry,
  unloadQueryEntries,
} from './queryStorage';

function saveText(name, overrides) {
  saveQueryEntry([name], { data: 'text', updatedAt: 1, isPinned: false, ...overrides });
}

async function readAfterRestart(name) {
  unloadQueryEntries();
  await loadQueryEntries();
  return getPersistedOptions([name], z.string()).initialData();
}

afterEach(async () => {
  unloadQueryEntries();
  await AsyncStorage.clear();
});

test('restores an entry of any age', async () => {
  saveText('inventory', { updatedAt: Date.parse('2001-01-01') });

  expect(await readAfterRestart('inventory')).toBe('text');
});

test('evicts the oldest entry beyond 60 entries', async () => {
  for (let index = 1; index <= 61; index += 1) {
    saveText(`day-${index}`, { updatedAt: index });
  }

  expect(await AsyncStorage.getAllKeys()).toHaveLength(60);
  expect(await readAfterRestart('day-1')).toBeUndefined();
});

test('evicts the oldest unpinned entry beyond the total size', async () => {
  const data = 'x'.repeat(550_000);
  saveText('parcels', { data, updatedAt: 1, isPinned: true });
  saveText('shipments', { data, updatedAt: 2 });
  saveText('inventory', { data, updatedAt: 3 });

  expect(await AsyncStorage.getAllKeys()).toEqual(['user:query:["parcels"]', 'user:query:["inventory"]']);
});

test('keeps the previous entry when the new data is too large to store', async () => {
  saveText('shipments');

  saveText('shipments', { data: 'x'.repeat(600_001) });

  expect(await readAfterRestart('shipments')).toBe('text');
});

test('keeps only pinned entries when staff data is removed', async () => {
  saveText('parcels', { isPinned: true });
  saveText('inventory');

  removeUnpinnedQueryEntries();

  expect(await AsyncStorage.getAllKeys()).toEqual(['user:query:["parcels"]']);
});
