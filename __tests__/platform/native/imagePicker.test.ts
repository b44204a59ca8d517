import { launchImageLibrary } from 'react-native-image-picker';
import { pickImage } from '../../../src/platform/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const uri = 'file:///cache/photo.jpg';

beforeEach(() => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri, type: 'image/jpeg', fileSize: 2_048 }],
  });
});

test('returns the photo as a FormData file descriptor', async () => {
  expect(await pickImage()).toEqual({
    uri,
    byteCount: 2_048,
    formDataPart: { uri, type: 'image/jpeg', name: 'image' },
  });
});

test('asks for a quality that converts HEIC to JPEG', async () => {
  await pickImage();

  expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
});

test('gives a photo of unknown type a generic content type', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });

  expect((await pickImage()).formDataPart.type).toBe(
    'application/octet-stream',
  );
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickImage()).toBeNull();
});

test.each(['permission', 'others'])(
  'throws on errorCode=%s',
  async errorCode => {
    launchImageLibrary.mockResolvedValue({ errorCode });

    await expect(pickImage()).rejects.toThrow(`errorCode=${errorCode}`);
  },
);
