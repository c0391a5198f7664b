import { MAX_PHOTO_BYTES } from '@trofare/common/limits.js';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photos } from './photos';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///original.heic' }] };

/** Mocks an image of `size` whose saved file is named after its quality. Returns its context. */
function mockImage(size = { width: 800, height: 600 }) {
  const saveAsync = async ({ compress, format }) => ({ uri: `file:///${compress}.${format}` });
  const context = {
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  mockImage();
  File.mockImplementation(() => ({ size: MAX_PHOTO_BYTES }));
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
});

it.each(['takePhoto', 'pickPhoto', 'recoverPhoto'])('%s resolves to a JPEG', async (methodName) => {
  const { photo } = await photos[methodName]();

  expect(photo.uri).toBe('file:///0.7.jpeg');
});

it.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 1200, height: 1601 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 1200 }, []],
])('limits the long edge of %j to 1600 px', async (size, expectedCalls) => {
  const context = mockImage(size);

  await photos.pickPhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('lowers the quality of a file over 2 MB', async () => {
  File.mockImplementationOnce(() => ({ size: MAX_PHOTO_BYTES + 1 }));

  const { photo } = await photos.pickPhoto();

  expect(photo.uri).toBe('file:///0.5.jpeg');
});

it('rejects a file that is over 2 MB at every quality', async () => {
  File.mockImplementation(() => ({ size: MAX_PHOTO_BYTES + 1 }));

  await expect(photos.pickPhoto()).rejects.toThrow('photo exceeds 2097152 bytes');
});

it.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED', message: 'failed' }])(
  'resolves to no photo for the picker result %j',
  async (pickerResult) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pickerResult);

    expect(await photos.recoverPhoto()).toEqual({ photo: null, isPermissionDenied: false });
  },
);

it('reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.takePhoto()).toEqual({ photo: null, isPermissionDenied: true });
});

it('reports a storage permission that is refused as the camera opens', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photos.takePhoto()).toEqual({ photo: null, isPermissionDenied: true });
});

it("creates React Native's file part", async () => {
  expect(await photos.createFormPart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
