import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import { sharing } from '../../../src/platform/native/sharing';
import { buildNativeError } from './nativeError';

jest.mock('react-native-fs', () => require('./fileSystemMock').fileSystemMock);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const LINK = { title: 'Quiz', url: 'https://forms.gle/abc' };

async function dismissShareSheet({ failOnCancel = true }) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return { dismissedAction: true, success: false };
}

beforeEach(() => jest.resetAllMocks());

test('shares a link with its title as the subject', async () => {
  await sharing.shareLink(LINK);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    subject: 'Quiz',
    url: LINK.url,
  });
});

test('resolves when the share sheet of a link is dismissed', async () => {
  Share.open.mockImplementation(dismissShareSheet);

  await expect(sharing.shareLink(LINK)).resolves.toBeUndefined();
});

test('resolves when the share sheet of a file is dismissed', async () => {
  Share.open.mockImplementation(dismissShareSheet);
  const file = await sharing.createCsvFile('Quiz.csv');

  await expect(file.openShareSheet()).resolves.toBeUndefined();
});

test('rejects when the system cannot open the share sheet', async () => {
  const error = buildNativeError('EUNSPECIFIED', 'not_available');
  Share.open.mockRejectedValue(error);

  await expect(sharing.shareLink(LINK)).rejects.toBe(error);
});

test('rejects an append when the disk is full', async () => {
  const error = buildNativeError('EUNSPECIFIED', 'write failed: ENOSPC');
  FileSystem.appendFile.mockRejectedValue(error);
  const file = await sharing.createCsvFile('Quiz.csv');

  await expect(file.appendText('Timestamp')).rejects.toBe(error);
});

test('deletes earlier exports', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await sharing.createCsvFile('Quiz.csv');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
});

test.each([
  ['keeps non-ASCII text', 'Café 調査 🌿.csv', 'Café 調査 🌿.csv'],
  ['replaces URI delimiters', 'Quiz #2: 100%?.csv', 'Quiz _2_ 100__.csv'],
  ['replaces path separators', '../a\\b.csv', '.._a_b.csv'],
  ['replaces a lone surrogate', 'Quiz \ud83c.csv', 'Quiz \ufffd.csv'],
  [
    'keeps at most 255 bytes',
    `${'🌿'.repeat(100)}.csv`,
    `${'🌿'.repeat(62)}.csv`,
  ],
])('%s in a file name', async (_description, fileName, expected) => {
  await sharing.createCsvFile(fileName);

  expect(FileSystem.writeFile.mock.lastCall[0]).toBe(
    `/cache/exports/${expected}`,
  );
});

test('shares the file by a percent-encoded URL', async () => {
  const file = await sharing.createCsvFile('Café [1].csv');

  await file.openShareSheet();

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/exports/Caf%C3%A9%20%5B1%5D.csv',
    type: 'text/csv',
  });
});

test('replaces lone surrogates in the text and keeps pairs', async () => {
  const file = await sharing.createCsvFile('Quiz.csv');

  await file.appendText('a\udf3f,🌿,\ud83c');

  expect(FileSystem.appendFile).toHaveBeenCalledWith(
    '/cache/exports/Quiz.csv',
    'a\ufffd,🌿,\ufffd',
    'utf8',
  );
});
