import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {
  CameraPermissionError,
  type PhotoPicker,
  type PhotoRequest,
  type PickedPhoto,
  UnreadablePhotoError,
} from '../ports/photo-picker';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

async function launchPicker({
  source,
  maxCount = 1,
  isSquare = false,
}: PhotoRequest): Promise<ImagePicker.ImagePickerResult> {
  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  };
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError('Camera permission was denied');
  return ImagePicker.launchCameraAsync(options);
}

async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS) {
    context.resize(
      asset.width > asset.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri, width, height };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(request) {
    const { assets } = await launchPicker(request);
    const photos: PickedPhoto[] = [];
    // Sequential, because each decoded photo takes tens of megabytes.
    for (const asset of assets?.slice(0, request.maxCount ?? 1) ?? []) {
      try {
        photos.push(await convertToJpeg(asset));
      } catch (cause) {
        throw new UnreadablePhotoError('JPEG conversion failed', { cause });
      }
    }
    return photos;
  },

  createUploadSource: async ({ uri }) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
