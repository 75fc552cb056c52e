import { clearInitialURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, Share } from 'react-native';

import { createDeviceServices } from '../../../src/services/device/createDeviceServices';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

jest.mock('expo-linking');

test('reading the launch URL clears it', () => {
  createDeviceServices().consumeLaunchUrl();

  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

test('an urgent announcement has high priority', () => {
  createDeviceServices().announceText('Call 999', true);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Call 999', {
    priority: 'high',
  });
});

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
