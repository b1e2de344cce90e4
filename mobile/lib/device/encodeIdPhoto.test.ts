import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { encodeIdPhoto } from './encodeIdPhoto';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_URI = 'file:///cache/ImageManipulator/1.jpg';

function mockNativeObjects({ width = 4000, height = 3000 } = {}) {
  const picture = { width, height, release: jest.fn() };
  const image = { saveAsync: jest.fn().mockResolvedValue({ uri: SAVED_URI, base64: '/9j/' }), release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  const deleteParentDirectory = jest.fn();
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation((uri) => ({ parentDirectory: { delete: () => deleteParentDirectory(uri) } }));
  return { picture, image, context, deleteParentDirectory };
}

test('returns a compressed JPEG in base64', async () => {
  const { picture, image } = mockNativeObjects();

  expect(await encodeIdPhoto(picture)).toBe('/9j/');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6, base64: true });
});

test.each([
  [4000, 3000, 1280],
  [3000, 4000, 960],
  [640, 480, 640],
])('resizes %i × %i to a width of %i', async (width, height, expectedWidth) => {
  const { picture, context } = mockNativeObjects({ width, height });

  await encodeIdPhoto(picture);

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

test('deletes the directory of the saved file', async () => {
  const { picture, deleteParentDirectory } = mockNativeObjects();

  await encodeIdPhoto(picture);

  expect(deleteParentDirectory).toHaveBeenCalledWith(SAVED_URI);
});

test('releases every bitmap when saving fails', async () => {
  const { picture, image, context } = mockNativeObjects();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(encodeIdPhoto(picture)).rejects.toThrow('No space left on device');

  expect([picture, image, context].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});
