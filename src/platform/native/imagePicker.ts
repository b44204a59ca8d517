import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedImage } from '../PlatformServices';

// Keeps a camera's full-size photo below the server's limits on bytes and pixels.
const MAX_EDGE_PIXELS = 2048;

export async function pickImage(): Promise<PickedImage | null> {
  const result = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_EDGE_PIXELS,
    maxHeight: MAX_EDGE_PIXELS,
    // The server does not read HEIC. A quality below 1 makes both platforms encode it as JPEG.
    quality: 0.9,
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
  const fileDescriptor = {
    uri: asset.uri,
    name: 'image',
    // Android refuses a part without a type. The server detects the format from the bytes.
    type: asset.type ?? 'application/octet-stream',
  };
  return {
    uri: asset.uri,
    byteCount: asset.fileSize ?? 0,
    formDataPart: fileDescriptor as unknown as Blob,
  };
}
