/** The part of react-native-fs that the adapters use. */
export const fileSystemMock = {
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  appendFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
};
