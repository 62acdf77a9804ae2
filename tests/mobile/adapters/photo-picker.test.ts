import { photoPicker } from '@serambi/mobile/src/adapters/photo-picker';
import {
  CameraPermissionError,
  UnreadablePhotoError,
} from '@serambi/mobile/src/ports/photo-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

const CONVERTED_PHOTO = { uri: 'file:///photo.jpg', width: 1536, height: 2048 };
const mockImage = { saveAsync: jest.fn(async () => CONVERTED_PHOTO) };
const mockContext = { resize: jest.fn(), renderAsync: jest.fn(async () => mockImage) };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///photo.heic', width: 3024, height: 4032 }],
  })),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

test('a HEIC photo becomes a smaller JPEG', async () => {
  expect(await photoPicker.pickPhotos({ source: 'library' })).toEqual([CONVERTED_PHOTO]);
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2048 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('cancelling gives no photos', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await photoPicker.pickPhotos({ source: 'library' })).toEqual([]);
});

test('a refused camera and an unreadable photo have their own errors', async () => {
  await expect(photoPicker.pickPhotos({ source: 'camera' })).rejects.toThrow(CameraPermissionError);
  mockContext.renderAsync.mockRejectedValueOnce(new Error('decoding failed'));
  await expect(photoPicker.pickPhotos({ source: 'library' })).rejects.toThrow(UnreadablePhotoError);
});
