import { screen } from '@testing-library/react-native';
import { renderEditor, waitForSavedItems } from '../support/renderEditor';

const PICKED_IMAGE = {
  uri: 'file:///photo.jpg',
  byteCount: 1_000,
  formDataPart: new Blob(['photo']),
};

test('saves the uploaded address of a picked image', async () => {
  const { api, platform, server, pressButtons } = await renderEditor();
  platform.pickImage.mockResolvedValue(PICKED_IMAGE);
  const uri = 'https://api.test/images/1';
  api.setHandler('POST /images', () => ({ uri }));
  await pressButtons('Edit Name', 'Add image');
  await screen.findByText('Remove image');

  await pressButtons('Save');

  await waitForSavedItems(server, [{ image: { uri } }]);
});

test('refuses an image over 10 MB when it is picked', async () => {
  const { platform, pressButtons } = await renderEditor();
  platform.pickImage.mockResolvedValue({
    ...PICKED_IMAGE,
    byteCount: 11_000_000,
  });

  await pressButtons('Edit Name', 'Add image');

  expect(await screen.findByText(/under 10 MB/)).toBeOnTheScreen();
});

test('leaves the form unchanged when the server refuses the file', async () => {
  const { api, platform, server, pressButtons } = await renderEditor();
  platform.pickImage.mockResolvedValue(PICKED_IMAGE);
  api.rejectNextRequest('POST /images', 'image_invalid');

  await pressButtons('Add', 'Image', 'Save');

  expect(await screen.findByText(/isn’t a photo/)).toBeOnTheScreen();
  expect(server.listBatches()).toEqual([]);
});
