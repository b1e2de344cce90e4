import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';
import { printer } from './printer';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const PDF = { fileName: 'label.pdf', bytes: new Uint8Array([37, 80, 68, 70, 0, 255]) };
const appStateListeners = new Set();

function setAppState(state) {
  appStateListeners.forEach((listener) => listener(state));
}

function listCachedFileNames(directory = Paths.cache) {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.restoreAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  printAsync.mockReset().mockResolvedValue(undefined);
  appStateListeners.clear();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('gives the system a file that holds the bytes of the PDF', async () => {
  let printedBytes;
  printAsync.mockImplementation(async ({ uri }) => {
    printedBytes = await new File(uri).bytes();
  });

  expect(await printer.printPdf(PDF)).toBe(true);
  expect([...printedBytes]).toEqual([37, 80, 68, 70, 0, 255]);
});

test('reports a failed print job and removes its file', async () => {
  printAsync.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));

  expect(await printer.printPdf(PDF)).toBe(false);
  expect(listCachedFileNames()).toEqual([]);
});

test('reports a file that cannot be written, and opens no sheet', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  expect(await printer.printPdf(PDF)).toBe(false);
  expect(printAsync).not.toHaveBeenCalled();
});

test('removes the file of a sheet that never closed', () => {
  printAsync.mockReturnValue(new Promise(() => {}));
  printer.printPdf(PDF);
  expect(listCachedFileNames()).toEqual(['label.pdf']);

  printer.removeLeftoverFiles();

  expect(listCachedFileNames()).toEqual([]);
});

test('accepts a cache without leftover files', () => {
  expect(printer.removeLeftoverFiles).not.toThrow();
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('removes the file when the sheet closes', async () => {
    await printer.printPdf(PDF);

    expect(listCachedFileNames()).toEqual([]);
  });

  test('treats a dismissed sheet as no failure, and removes the file', async () => {
    printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    expect(await printer.printPdf(PDF)).toBe(true);
    expect(listCachedFileNames()).toEqual([]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('keeps the file while the print activity covers the app', async () => {
    await printer.printPdf(PDF);
    setAppState('background');

    expect(listCachedFileNames()).toEqual(['label.pdf']);
  });

  test('removes the file when the app resumes, whether the job was printed or cancelled', async () => {
    await printer.printPdf(PDF);
    setAppState('background');
    setAppState('active');

    expect(listCachedFileNames()).toEqual([]);
  });
});
