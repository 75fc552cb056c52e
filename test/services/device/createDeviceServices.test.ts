import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';

import { createDeviceServices } from '../../../src/services/device/createDeviceServices';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

test('the token stays readable while an iPhone is locked', async () => {
  await createDeviceServices().secureStorage.setItem('sessionToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('shared text is sent as the message, because Android drops a url', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await createDeviceServices().shareText('Title\nhttps://tapalong.test/g/slug');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Title\nhttps://tapalong.test/g/slug' });
});
