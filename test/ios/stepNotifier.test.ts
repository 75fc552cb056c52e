import { TurboModuleRegistry } from 'react-native';

import { createStepNotifier } from '../../src/services/device/stepNotifier';

test('is null even if the native module is linked', () => {
  const getModule = jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});

  const notifier = createStepNotifier();
  getModule.mockRestore();

  expect(notifier).toBeNull();
});
