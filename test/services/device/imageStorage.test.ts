import { File } from 'expo-file-system';

import { imageStorage } from '../../../src/services/device/imageStorage';

function stubDownload(content) {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination) => destination.write(content));
}

beforeEach(() => stubDownload('RIFF0000WEBP'));

test('an HTML response is not stored', async () => {
  stubDownload('<html>Back soon</html>');

  const download = imageStorage.downloadFile('https://api.test/html.webp', 'html.webp');

  await expect(download).rejects.toThrow('code=offline');
  expect(await imageStorage.listFileNames()).not.toContain('html.webp');
});

test('a downloaded file is listed', async () => {
  await imageStorage.downloadFile('https://api.test/complete.webp', 'complete.webp');

  expect(await imageStorage.listFileNames()).toContain('complete.webp');
});

test('a partly downloaded file is not listed', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });

  const download = imageStorage.downloadFile('https://api.test/partial.webp', 'partial.webp');

  await expect(download).rejects.toThrow('code=offline');
  expect(await imageStorage.listFileNames()).not.toContain('partial.webp');
});

test('a deleted file is not listed', async () => {
  await imageStorage.downloadFile('https://api.test/deleted.webp', 'deleted.webp');

  await imageStorage.deleteFile('deleted.webp');

  expect(await imageStorage.listFileNames()).not.toContain('deleted.webp');
});
