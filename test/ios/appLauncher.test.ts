import { Linking } from 'react-native';

import { appLauncher } from '../../src/services/device/appLauncher';

const app = { name: 'WhatsApp', androidPackage: 'com.whatsapp', iosUrl: 'whatsapp://' };

test('opens an app by iosUrl', async () => {
  await appLauncher.openApp(app);

  expect(Linking.openURL).toHaveBeenCalledWith('whatsapp://');
});

test.each([true, false])('canOpenApp is %s when canOpenURL is', async (expected) => {
  Linking.canOpenURL.mockResolvedValueOnce(expected);

  expect(await appLauncher.canOpenApp(app)).toBe(expected);
});

test('cannot open an app without an iosUrl', async () => {
  expect(await appLauncher.canOpenApp({ ...app, iosUrl: '' })).toBe(false);
});
