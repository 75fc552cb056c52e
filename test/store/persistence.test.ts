import * as v from 'valibot';

import { createRetryingStorage } from '../../src/services/retryingStorage';
import { createPersistedStore } from '../../src/store/persistence';
import { createDevice } from '../support/FakeDevice';
import { recordLoggedError } from '../support/loggedErrors';

test('a stored value passes through each migration after its version', async () => {
  const device = createDevice();
  device.keyValueStorage.values.set('key', JSON.stringify({ state: { names: [] }, version: 2 }));
  const storage = createRetryingStorage(device.keyValueStorage, recordLoggedError);
  const migrations = ['to 2', 'to 3', 'to 4'].map((name) => (state) => ({
    names: [...state.names, name],
  }));
  const format = { key: 'key', schema: v.object({ names: v.array(v.string()) }), migrations };
  const store = createPersistedStore({ storage, logError: recordLoggedError }, format, () => ({
    names: [],
  }));

  await store.loadState();

  expect(store.getState().names).toEqual(['to 3', 'to 4']);
});
