import { getApplicationIconAsync, openApplication } from 'expo-intent-launcher';

import { appLauncher } from '../../src/services/device/appLauncher';

const app = { name: 'the NHS App', androidPackage: 'com.nhs.online.nhsonline', iosUrl: '' };

test('opens an app by androidPackage', async () => {
  await appLauncher.openApp(app);

  expect(openApplication).toHaveBeenCalledWith('com.nhs.online.nhsonline');
});

test('rejects when the library throws synchronously', async () => {
  openApplication.mockImplementationOnce(() => {
    throw new Error('Package not found');
  });

  await expect(appLauncher.openApp(app)).rejects.toThrow('Package not found');
});

test('can open an installed package whose icon is not a bitmap', async () => {
  getApplicationIconAsync.mockResolvedValueOnce('');

  expect(await appLauncher.canOpenApp(app)).toBe(true);
});

test('cannot open an absent package', async () => {
  getApplicationIconAsync.mockRejectedValueOnce(new Error('Package not found'));

  expect(await appLauncher.canOpenApp(app)).toBe(false);
});
