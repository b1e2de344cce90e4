import { createScanFilter } from './scanFilter';

jest.useFakeTimers();

function createRunningFilter(...handledValues) {
  const scanFilter = createScanFilter();
  scanFilter.resume();
  handledValues.forEach(scanFilter.markHandled);
  return scanFilter;
}

test('a value stays new until it is handled', () => {
  const scanFilter = createRunningFilter();
  scanFilter.recordScan('A');

  expect(scanFilter.recordScan('A')).toBe('new');
});

test('a handled value is a repeat for as long as it stays in view', () => {
  const scanFilter = createRunningFilter('A');

  const results = [2000, 2000, 2000].map((intervalMs) => {
    jest.advanceTimersByTime(intervalMs);
    return scanFilter.recordScan('A');
  });

  expect(results).toEqual(['repeat', 'repeat', 'repeat']);
});

test('a handled value is new again after 3 seconds out of view', () => {
  const scanFilter = createRunningFilter('A');

  jest.advanceTimersByTime(3000);

  expect(scanFilter.recordScan('A')).toBe('new');
});

test('two handled values that alternate are both repeats', () => {
  const scanFilter = createRunningFilter('A', 'B');

  expect(['A', 'B', 'A'].map(scanFilter.recordScan)).toEqual(['repeat', 'repeat', 'repeat']);
});

test('time while paused does not count as absence', () => {
  const scanFilter = createRunningFilter('A');

  scanFilter.pause();
  jest.advanceTimersByTime(60_000);
  scanFilter.resume();

  expect(scanFilter.recordScan('A')).toBe('repeat');
});
