import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedImage } from '../PlatformServices';

export async function pickImage(): Promise<PickedImage | null> {
  const result = await launchImageLibrary({
    mediaType: 'photo',
    // Converts HEIC, which the server does not read, to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (result.didCancel) {
    return null;
  }
  const asset = result.assets?.[0];
  if (!asset?.uri) {
    throw new Error(`image picker returned errorCode=${result.errorCode}`);
  }
  // React Native's FormData takes a file descriptor where the web takes a Blob.
  const fileDescriptor = { uri: asset.uri, type: asset.type, name: 'image' };
  return {
    uri: asset.uri,
    byteCount: asset.fileSize ?? 0,
    formDataPart: fileDescriptor as unknown as Blob,
  };
}
