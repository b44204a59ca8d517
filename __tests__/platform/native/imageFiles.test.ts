import FileSystem from 'react-native-fs';
import { imageFiles } from '../../../src/platform/native/imageFiles';

jest.mock('react-native-fs', () => require('./fileSystemMock').fileSystemMock);

const IMAGE_URL = 'https://images.example.com/logo';
const FILE_PATH = '/documents/images/form/logo';

function downloadLogo() {
  return imageFiles.downloadImage(IMAGE_URL, 'form/logo');
}

function respondWithStatus(statusCode) {
  FileSystem.downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode }),
  });
}

beforeEach(() => jest.resetAllMocks());

test('moves a complete download to its path', async () => {
  respondWithStatus(200);

  await downloadLogo();

  expect(FileSystem.moveFile).toHaveBeenCalledWith(
    `${FILE_PATH}.partial`,
    FILE_PATH,
  );
});

test('skips an image that is already stored', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await downloadLogo();

  expect(FileSystem.downloadFile).not.toHaveBeenCalled();
});

test('stores nothing when the host refuses the request', async () => {
  respondWithStatus(403);

  await expect(downloadLogo()).rejects.toThrow('statusCode=403');
  expect(FileSystem.moveFile).not.toHaveBeenCalled();
});

test('downloads again after a failure', async () => {
  respondWithStatus(503);
  await expect(downloadLogo()).rejects.toThrow('statusCode=503');
  respondWithStatus(200);

  await downloadLogo();

  expect(FileSystem.moveFile).toHaveBeenCalledTimes(1);
});

test('rejects when iOS reports an interrupted download as resumable', async () => {
  FileSystem.downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => {}) };
  });

  await expect(downloadLogo()).rejects.toThrow('interrupted');
});

test('downloads once for concurrent requests of one path', async () => {
  respondWithStatus(200);

  await Promise.all([downloadLogo(), downloadLogo()]);

  expect(FileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

test.each([
  [`file://${FILE_PATH}`, true],
  [null, false],
])('findImageUri returns %s when exists=%s', async (expected, exists) => {
  FileSystem.exists.mockResolvedValue(exists);

  expect(await imageFiles.findImageUri('form/logo')).toBe(expected);
});

test('deletes a directory', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await imageFiles.deleteDirectory('form');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/documents/images/form');
});

test('resolves when the directory to delete is missing', async () => {
  FileSystem.exists.mockResolvedValue(false);
  FileSystem.unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(imageFiles.deleteDirectory('form')).resolves.toBeUndefined();
});
